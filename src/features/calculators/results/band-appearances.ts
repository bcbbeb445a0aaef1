import type { StatusTone } from '@/components/status-tones';

import type { Band } from '../calculator-schema';

export const BAND_APPEARANCES: Record<Band['level'], { label: string; tone: StatusTone }> = {
  ok: { label: 'OK', tone: 'success' },
  caution: { label: 'Caution', tone: 'warning' },
  exceed: { label: 'Exceed', tone: 'danger' },
};
