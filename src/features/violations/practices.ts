import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';

import { colors } from '@/components/theme';

/** The marks that tell a violation from its correction. */
export const PRACTICES = {
  wrong: { label: 'Wrong', color: colors.danger, icon: CircleX },
  right: { label: 'Right', color: colors.success, icon: CircleCheck },
};

export type Practice = keyof typeof PRACTICES;
