import { useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBreakpoints } from '@/components/breakpoints';
import { GradientScrim } from '@/components/gradient-scrim';
import { ProgressBar } from '@/components/progress-bar';
import { Text } from '@/components/text';
import { colors, maxBarFontScale, spacing } from '@/components/theme';
import { useAnnouncement } from '@/components/use-announcement';
import { useSceneStatus } from '@/features/scene/scene-status-store';
import { SceneUnavailable } from '@/features/scene/scene-unavailable';

interface StepPanelProps {
  stepIndex: number;
  stepCount: number;
  /** As in "Step 3 of 8". */
  progressLabel: string;
  /** Shown opposite `progressLabel`. */
  readout?: ReactNode;
  title: string;
  text: string;
  /** Scrolls with the text. */
  children: ReactNode;
  /** A second column, which does its own scrolling. For portrait tablets, which have the room. */
  aside?: ReactNode;
  /** Spans both columns, above `controls`. */
  footer?: ReactNode;
  /** A row of buttons, which stays in place from step to step. */
  controls: ReactNode;
}

export function StepPanel({
  stepIndex,
  stepCount,
  progressLabel,
  readout,
  title,
  text,
  children,
  aside,
  footer,
  controls,
}: StepPanelProps): ReactElement {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { isTablet, isNarrow, isShort } = useBreakpoints();
  const { isAvailable } = useSceneStatus();
  const padding = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: Math.max(bottom, spacing.md),
    paddingLeft: left,
  };
  useAnnouncement(`${progressLabel}. ${title}. ${text}`);

  const scrollRef = useRef<ScrollView>(null);
  useLayoutEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [progressLabel]);

  return (
    <View style={[styles.fill, padding]}>
      <View style={styles.header}>
        <View style={styles.progressRow}>
          <Text variant="caption" color={colors.textSecondary} maxFontSizeMultiplier={maxBarFontScale}>
            {progressLabel}
          </Text>
          {readout}
        </View>
        <ProgressBar label="Progress" value={stepIndex + 1} max={stepCount} isSegmented />
      </View>
      <View style={styles.columns}>
        <View style={styles.fill}>
          <ScrollView ref={scrollRef} indicatorStyle="white" contentContainerStyle={styles.content}>
            <View style={styles.text}>
              <Text role="heading" variant={isNarrow || isShort ? 'heading' : 'title'}>
                {title}
              </Text>
              <Text variant={isTablet ? 'largeBody' : 'body'} color={colors.textSecondary}>
                {text}
              </Text>
            </View>
            {children}
            {!isAvailable && <SceneUnavailable message="The single-line diagram follows each step instead." />}
          </ScrollView>
          <GradientScrim edge="bottom" height={spacing.xl} color={colors.surface} />
        </View>
        {aside && <View style={styles.fill}>{aside}</View>}
      </View>
      {footer && <View style={styles.footer}>{footer}</View>}
      <View style={styles.controls}>{controls}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { gap: spacing.sm, paddingTop: spacing.lg, paddingHorizontal: spacing.screen },
  progressRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  columns: { flex: 1, flexDirection: 'row', marginTop: spacing.xs },
  content: { gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.xl, paddingHorizontal: spacing.screen },
  text: { gap: spacing.xs },
  footer: { paddingBottom: spacing.xs, paddingHorizontal: spacing.screen },
  controls: { flexDirection: 'row', gap: spacing.sm, paddingTop: spacing.xs, paddingHorizontal: spacing.screen },
});
