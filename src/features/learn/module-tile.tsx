import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useBreakpoints } from '@/components/breakpoints';
import { PressableCard } from '@/components/card';
import type { IconComponent } from '@/components/icon';
import { IconTile } from '@/components/icon-tile';
import { Text } from '@/components/text';
import { colors, spacing } from '@/components/theme';
import { TitleBlock } from '@/components/title-block';

const MAX_TWO_COLUMN_FONT_SCALE = 1.2;

export interface LearnModule {
  title: string;
  countLabel: string;
  /** Shown on tablets only. */
  summary: string;
  icon: IconComponent;
  color: string;
  href: Href;
}

/** Takes half of a wrapping row, or all of it on a landscape tablet or with large text. */
export function ModuleTile({ title, countLabel, summary, icon, color, href }: LearnModule): ReactElement {
  const { isLandscape, isTablet } = useBreakpoints();
  const { fontScale } = useWindowDimensions();
  const isFullWidth = (isLandscape && isTablet) || fontScale > MAX_TWO_COLUMN_FONT_SCALE;
  return (
    <PressableCard
      onPress={() => router.navigate(href)}
      style={[styles.tile, isLandscape && styles.horizontalTile, isFullWidth && styles.fullWidthTile]}
    >
      <IconTile icon={icon} color={color} />
      <TitleBlock title={title} titleVariant="heading" subtitle={countLabel} style={styles.text}>
        {isTablet && (
          <Text color={colors.textSecondary} style={styles.summary}>
            {summary}
          </Text>
        )}
      </TitleBlock>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%', gap: spacing.lg },
  horizontalTile: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  fullWidthTile: { flexBasis: '100%', padding: spacing.lg },
  text: { flexShrink: 1 },
  summary: { marginTop: spacing.xs },
});
