import Minus from 'lucide-react-native/icons/minus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon } from './icon';
import { PressableSurface } from './pressable-surface';
import { colors, durationsMs, radii, sizes } from './theme';

const THUMB_INSET = (sizes.switchTrackHeight - sizes.switchThumb) / 2;
const THUMB_TRAVEL = sizes.switchTrackWidth - sizes.switchTrackHeight;
const TIMING = { duration: durationsMs.control };

const APPEARANCES = {
  false: { trackColor: colors.borderStrong, thumbOffset: 0 },
  mixed: { trackColor: colors.accentMuted, thumbOffset: THUMB_TRAVEL / 2 },
  true: { trackColor: colors.accent, thumbOffset: THUMB_TRAVEL },
};

interface ToggleSwitchProps {
  /** The accessible name. */
  label: string;
  value: boolean | 'mixed';
  /** A press in the mixed state reports true. */
  onChange: (value: boolean) => void;
}

export function ToggleSwitch({ label, value, onChange }: ToggleSwitchProps): ReactElement {
  const { trackColor, thumbOffset } = APPEARANCES[`${value}`];
  const trackStyle = useAnimatedStyle(() => ({ backgroundColor: withTiming(trackColor, TIMING) }));
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: withTiming(thumbOffset, TIMING) }] }));

  return (
    <PressableSurface
      // ARIA defines the mixed state for a checkbox, but not for a switch.
      role={value === 'mixed' ? 'checkbox' : 'switch'}
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(value !== true)}
      style={styles.touchTarget}
    >
      <Animated.View style={[styles.track, trackStyle]}>
        <Animated.View style={[styles.thumb, thumbStyle]}>
          {value === 'mixed' && <Icon icon={Minus} size="sm" color={colors.onAccent} />}
        </Animated.View>
      </Animated.View>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  track: { width: sizes.switchTrackWidth, padding: THUMB_INSET, borderRadius: radii.pill },
  thumb: {
    width: sizes.switchThumb,
    height: sizes.switchThumb,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.thumb,
  },
});
