import { getDevice } from '@/features/station/devices';

import { getDeviceStatus, type DeviceStatus, type DiagramState } from './diagram-state';
import type { DiagramSymbol } from './layout/diagram-layout';
import { LABEL_SCALES } from './layout/placement';
import type { SymbolKind } from './layout/symbol-shapes';

const LABELED_STATUSES: readonly DeviceStatus[] = ['open', 'faulted', 'failed'];
const MIN_FULL_RATING_SCALE = 4;
const FULL_RATING_CLAUSE_COUNT = 3;

/** Selects the main figure from a device's rating, and gives the zoom scale from which it is shown. */
const SHORT_RATINGS: Partial<Record<SymbolKind, { pattern: RegExp; minScale: number }>> = {
  transformer: { pattern: /\d+ MVA/, minScale: LABEL_SCALES.breaker },
  bus: { pattern: /[\d,]+ A/, minScale: LABEL_SCALES.tap },
  capacitor: { pattern: /[\d.]+ Mvar/, minScale: LABEL_SCALES.tap },
  reactor: { pattern: /[\d.]+ Mvar/, minScale: LABEL_SCALES.tap },
  serviceTransformer: { pattern: /\d+ kVA/, minScale: LABEL_SCALES.minor },
  breaker: { pattern: /\d+ kA/, minScale: LABEL_SCALES.minor },
  switch: { pattern: /[\d,]+ A/, minScale: LABEL_SCALES.minor },
  arrester: { pattern: /[\d.]+ kV MCOV/, minScale: LABEL_SCALES.minor },
};

/** Returns the lines of each text that the symbol's label may show at `scale`, from the shortest to the longest. */
export function getLabelTexts({ tag, kind }: DiagramSymbol, state: DiagramState, scale: number): string[][] {
  const status = getDeviceStatus(tag, state);
  const heading = LABELED_STATUSES.includes(status) ? [tag, status] : [tag];
  const texts = heading.length > 1 ? [[tag], heading] : [heading];

  const { rating } = getDevice(tag);
  const rule = SHORT_RATINGS[kind];
  const shortRating = rule && scale >= rule.minScale ? rule.pattern.exec(rating)?.[0] : undefined;
  if (shortRating === undefined) return texts;

  texts.push([...heading, shortRating]);
  if (scale >= MIN_FULL_RATING_SCALE)
    texts.push([...heading, ...rating.split(', ').slice(0, FULL_RATING_CLAUSE_COUNT)]);
  return texts;
}
