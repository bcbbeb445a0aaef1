import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useBreakpoints } from '@/components/breakpoints';
import { Icon } from '@/components/icon';
import { TagChip } from '@/components/tag-chip';
import { Text } from '@/components/text';
import { applyOpacity, colors, iconSizes, opacities, radii, sizes, spacing } from '@/components/theme';

export const VERDICTS = {
  correct: { color: colors.success, icon: CircleCheck, label: 'Correct answer' },
  incorrect: { color: colors.danger, icon: CircleX, label: 'Your answer, incorrect' },
};

export type Verdict = keyof typeof VERDICTS;

interface AnswerOptionProps {
  letter: string;
  text: string;
  isAnswered: boolean;
  verdict?: Verdict;
  onPress: () => void;
}

/** Not a `PressableSurface`, whose disabled state would fade the verdict. */
export function AnswerOption({ letter, text, isAnswered, verdict, onPress }: AnswerOptionProps): ReactElement {
  const { isTablet } = useBreakpoints();
  const mark = verdict && VERDICTS[verdict];
  return (
    <Pressable
      role="button"
      aria-label={mark ? `${letter}. ${text}. ${mark.label}` : `${letter}. ${text}`}
      disabled={isAnswered}
      onPress={onPress}
      style={({ pressed }) => [
        styles.option,
        isTablet && styles.tabletOption,
        pressed && styles.pressed,
        mark && { borderColor: mark.color, backgroundColor: applyOpacity(mark.color, opacities.subtleTint) },
      ]}
    >
      <TagChip label={letter} />
      <Text
        variant={isTablet ? 'largeBody' : 'body'}
        color={isAnswered && !mark ? colors.textTertiary : colors.textPrimary}
        style={styles.text}
      >
        {text}
      </Text>
      <View style={styles.iconSlot}>{mark && <Icon icon={mark.icon} size="lg" color={mark.color} />}</View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.listRow,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  tabletOption: { paddingVertical: spacing.screen, paddingHorizontal: spacing.lg },
  pressed: { borderColor: colors.borderStrong, backgroundColor: colors.surfaceRaised },
  text: { flex: 1 },
  // Reserved before the answer, so that the text does not wrap anew when the icon appears.
  iconSlot: { width: iconSizes.lg },
});
