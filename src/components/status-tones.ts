import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { colors } from './theme';

export const STATUS_TONES = {
  success: { color: colors.success, icon: CircleCheck },
  warning: { color: colors.warning, icon: TriangleAlert },
  danger: { color: colors.danger, icon: CircleAlert },
  neutral: { color: colors.textSecondary, icon: Info },
};

export type StatusTone = keyof typeof STATUS_TONES;
