import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';

import { applyOpacity, colors, opacities, radii, spacing } from '@/components/theme';
import { groupBy } from '@/utils/group-by';

import { describeDevice, type DiagramState } from './diagram-state';
import type { DiagramSymbol } from './layout/diagram-layout';
import { expandBox, getBoxSize } from './layout/geometry';

function getTargetStyle(symbol: DiagramSymbol): ViewStyle {
  const box = expandBox(symbol.box, spacing.xs);
  return { position: 'absolute', left: box.left, top: box.top, ...getBoxSize(box) };
}

export function PressedMarker({ symbol }: { symbol: DiagramSymbol }): ReactElement {
  return <View style={[getTargetStyle(symbol), styles.pressed]} />;
}

interface DeviceTargetProps {
  symbol: DiagramSymbol;
  label: string;
  onPress?: (tag: string) => void;
}

function DeviceTarget({ symbol, label, onPress }: DeviceTargetProps): ReactElement {
  return (
    <Pressable
      role={onPress ? 'button' : 'img'}
      aria-label={label}
      onPress={() => onPress?.(symbol.tag)}
      onAccessibilityTap={() => onPress?.(symbol.tag)}
      style={getTargetStyle(symbol)}
    />
  );
}

interface DeviceTargetsProps {
  symbols: readonly DiagramSymbol[];
  state: DiagramState;
  onPressDevice?: (tag: string) => void;
}

/**
 * One invisible element for each device, for screen readers and keyboards. It includes the CTs and relays at every
 * zoom scale. Touches go to the nearest symbol instead, because full-size targets would overlap.
 */
export const DeviceTargets = memo(function DeviceTargets({
  symbols,
  state,
  onPressDevice,
}: DeviceTargetsProps): ReactElement[] {
  return [...groupBy(symbols, ({ tag }) => tag)].map(([tag, [symbol]]) => (
    <DeviceTarget key={tag} symbol={symbol} label={describeDevice(tag, state)} onPress={onPressDevice} />
  ));
});

const styles = StyleSheet.create({
  pressed: { borderRadius: radii.tag, backgroundColor: applyOpacity(colors.selection, opacities.faint) },
});
