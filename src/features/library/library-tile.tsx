import { router, type Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { PressableCard } from '@/components/card';
import { GradientScrim } from '@/components/gradient-scrim';
import { colors, sizes, spacing } from '@/components/theme';
import { TitleBlock } from '@/components/title-block';

interface LibraryTileProps {
  title: string;
  summary: string;
  href: Href;
  /** Fills the height that the text leaves, and is clipped to it. */
  preview: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function LibraryTile({ title, summary, href, preview, style }: LibraryTileProps): ReactElement {
  return (
    <PressableCard onPress={() => router.navigate(href)} style={[styles.tile, style]}>
      <View aria-hidden style={styles.preview}>
        <View style={StyleSheet.absoluteFill}>{preview}</View>
        <GradientScrim edge="bottom" height={spacing.lg} color={colors.surface} />
      </View>
      <TitleBlock title={title} titleVariant="heading" subtitle={summary} style={styles.text} />
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: 0 },
  preview: { flexGrow: 1, minHeight: sizes.previewHeight, overflow: 'hidden', pointerEvents: 'none' },
  text: { paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
});
