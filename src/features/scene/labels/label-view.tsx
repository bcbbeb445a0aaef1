import type { ReactElement } from 'react';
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
  isPressed: boolean;
  /** Called by a screen reader. The scene's tap gesture handles touches, so that a drag can start on a label. */
  onActivate: () => void;
}

export function LabelView({ candidate, positions, isPressed, onActivate }: LabelViewProps): ReactElement {
  const { id, text, tagText, tone = 'neutral' } = candidate.label;
  const color = LABEL_TONE_COLORS[tone];
  const position = useDerivedValue(() => positions.get().find((entry) => entry.id === id));

  const boxStyle = useAnimatedStyle(() => {
    const rect = position.get();
    if (!rect) return { display: 'none' };
    return { display: 'flex', transform: [{ translateX: rect.x }, { translateY: rect.y }] };
  });
  const leaderStyle = useAnimatedStyle(() => {
    const rect = position.get();
    if (!rect) return {};
    const anchorY = rect.anchor.y - rect.y;
    const edgeY = anchorY < 0 ? 0 : rect.height;
    return {
      transform: [
        { translateX: rect.anchor.x - rect.x },
        { translateY: (anchorY + edgeY) / 2 },
        { scaleY: Math.abs(anchorY - edgeY) },
      ],
    };
  });
  const dotStyle = useAnimatedStyle(() => {
    const rect = position.get();
    if (!rect) return {};
    return { transform: [{ translateX: rect.anchor.x - rect.x }, { translateY: rect.anchor.y - rect.y }] };
  });

  return (
    <Animated.View style={[styles.box, { width: candidate.width }, boxStyle]}>
      <Animated.View style={[styles.leader, { backgroundColor: color }, leaderStyle]} />
      <Animated.View style={[styles.dot, { backgroundColor: color }, dotStyle]} />
      <View
        accessible
        role="button"
        aria-label={tagText ? `${tagText} ${text}` : text}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={onActivate}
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
}

const styles = StyleSheet.create({
  box: { position: 'absolute', top: 0, left: 0, alignItems: 'center' },
  leader: { position: 'absolute', top: 0, left: -sizes.border, width: 2 * sizes.border, height: sizes.border },
  dot: {
    position: 'absolute',
    top: -sizes.dot / 2,
    left: -sizes.dot / 2,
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
    backgroundColor: colors.surfaceTranslucent,
  },
  pressed: { opacity: opacities.pressed },
});
