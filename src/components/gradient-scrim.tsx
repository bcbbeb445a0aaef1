import { useId, type ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { colors } from './theme';

const STOP_OFFSETS = [0, 0.2, 0.4, 0.6, 0.8, 1];

interface GradientScrimProps {
  /** The edge of the parent at which the scrim is most opaque. */
  edge: 'top' | 'bottom';
  height: DimensionValue;
  color?: string;
  maxOpacity?: number;
}

/** Darkens one edge of a picture or scene so that text on it stays legible. It ignores touches. */
export function GradientScrim({
  edge,
  height,
  color = colors.background,
  maxOpacity = 1,
}: GradientScrimProps): ReactElement {
  const gradientId = useId();
  const opaqueY = edge === 'top' ? 0 : 1;
  return (
    <View aria-hidden style={[styles.scrim, { [edge]: 0, height }]}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1={0} x2={0} y1={opaqueY} y2={1 - opaqueY}>
            {STOP_OFFSETS.map((offset) => (
              // A cosine falloff leaves no visible band where the scrim ends.
              <Stop
                key={offset}
                offset={offset}
                stopColor={color}
                stopOpacity={(maxOpacity * (1 + Math.cos(Math.PI * offset))) / 2}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
