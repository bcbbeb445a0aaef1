import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, type SharedValue } from 'react-native-reanimated';

import { Text } from '@/components/text';
import { colors, maxBarFontScale, opacities, radii, sizes } from '@/components/theme';

import type { LabelCandidate } from './label-candidates';
import { LABEL_PADDING } from './label-metrics';
import type { LabelPosition } from './position-labels';
import { LABEL_TONE_COLORS } from './scene-label';

interface LabelViewProps {
  candidate: LabelCandidate;
  positions: SharedValue<LabelPosition[]>;
  /** A label that makes way for an earlier one needs the lower value, so that its leader passes behind. */
  zIndex: number;
  isPressed: boolean;
  /** Called by a screen reader. The scene's tap gesture handles touches, so that a drag can start on a label. */
  onActivate?: (tag: string) => void;
}

export const LabelView = memo(function LabelView({
  candidate,
  positions,
  zIndex,
  isPressed,
  onActivate,
}: LabelViewProps): ReactElement {
  const { id, tag, text, tagText, tone = 'neutral' } = candidate.label;
  const { width, height } = candidate;
  const color = LABEL_TONE_COLORS[tone];
  const position = useDerivedValue(() => positions.get().find((entry) => entry.id === id));

  const boxStyle = useAnimatedStyle(() => {
    const rect = position.get();
    if (!rect) return { display: 'none' };
    return { display: 'flex', transform: [{ translateX: rect.x }, { translateY: rect.y }] };
  });
  // Unlike the position, these numbers rarely change during an orbit, so most frames restyle only the box.
  const anchorX = useDerivedValue(() => position.get()?.anchorOffset.x ?? 0);
  const anchorY = useDerivedValue(() => position.get()?.anchorOffset.y ?? height);
  const leaderStyle = useAnimatedStyle(() => {
    const isAnchorAbove = anchorY.get() < 0;
    return {
      height: isAnchorAbove ? -anchorY.get() : anchorY.get() - height,
      justifyContent: isAnchorAbove ? 'flex-start' : 'flex-end',
      transform: [{ translateX: anchorX.get() }, { translateY: isAnchorAbove ? anchorY.get() : height }],
    };
  });

  return (
    <Animated.View style={[styles.box, { width, zIndex }, boxStyle]}>
      <Animated.View style={[styles.leader, { backgroundColor: color }, leaderStyle]}>
        <View style={[styles.dot, { backgroundColor: color }]} />
      </Animated.View>
      <View
        accessible
        role="button"
        aria-label={tagText ? `${tagText} ${text}` : text}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={() => onActivate?.(tag)}
        style={[styles.pill, tone !== 'neutral' && { borderColor: color }, isPressed && styles.pressed]}
      >
        {tagText !== undefined && (
          <Text variant="monoTag" color={colors.selection} maxFontSizeMultiplier={maxBarFontScale}>
            {tagText}
          </Text>
        )}
        <Text variant="captionMedium" color={color} numberOfLines={1} maxFontSizeMultiplier={maxBarFontScale}>
          {text}
        </Text>
      </View>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  box: { position: 'absolute', top: 0, left: 0, alignItems: 'center' },
  leader: { position: 'absolute', top: 0, left: -sizes.border, width: 2 * sizes.border, alignItems: 'center' },
  dot: {
    marginVertical: -sizes.dot / 2,
    width: sizes.dot,
    height: sizes.dot,
    borderRadius: radii.pill,
    borderWidth: sizes.border,
    borderColor: colors.background,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: LABEL_PADDING.gap,
    paddingVertical: LABEL_PADDING.vertical,
    paddingHorizontal: LABEL_PADDING.horizontal,
    borderRadius: radii.pill,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  pressed: { opacity: opacities.pressed },
});
