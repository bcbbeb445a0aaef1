import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { useBreakpoints } from '@/components/breakpoints';
import { PressableSurface } from '@/components/pressable-surface';
import { TabList } from '@/components/tab-list';
import { Text } from '@/components/text';
import { colors, maxBarFontScale, sizes, spacing } from '@/components/theme';

interface SectionBarProps {
  labels: readonly string[];
  activeIndex: number;
  onSelect: (index: number) => void;
  bottomInset: number;
}

/** Jumps between the card's sections. It lies at the bottom, within thumb reach. */
export function SectionBar({ labels, activeIndex, onSelect, bottomInset }: SectionBarProps): ReactElement {
  const { isNarrow } = useBreakpoints();
  return (
    <TabList label="Card sections" style={[styles.bar, { paddingBottom: bottomInset }]}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.viewport}
        contentContainerStyle={styles.content}
      >
        {labels.map((label, index) => (
          <PressableSurface
            key={label}
            role="tab"
            aria-selected={index === activeIndex}
            onPress={() => onSelect(index)}
            style={[styles.tab, index === activeIndex && styles.activeTab]}
          >
            <Text
              variant={isNarrow ? 'label' : 'captionMedium'}
              color={index === activeIndex ? colors.accent : colors.textSecondary}
              maxFontSizeMultiplier={maxBarFontScale}
            >
              {label}
            </Text>
          </PressableSurface>
        ))}
      </ScrollView>
    </TabList>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: sizes.border, borderTopColor: colors.divider },
  viewport: { width: '100%', maxWidth: sizes.maxTextWidth, alignSelf: 'center' },
  content: { flexGrow: 1, paddingHorizontal: spacing.sm },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget + spacing.xs,
    paddingHorizontal: spacing.xs,
    borderTopWidth: 2 * sizes.border,
    borderTopColor: colors.transparent,
  },
  activeTab: { borderTopColor: colors.accent },
});
