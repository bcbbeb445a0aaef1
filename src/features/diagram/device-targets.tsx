import { memo, useMemo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';

import { applyOpacity, colors, opacities, radii, spacing } from '@/components/theme';
import { groupBy } from '@/utils/group-by';

import { describeDevice, getDeviceStatus, type DiagramState } from './diagram-state';
import type { DiagramSymbol } from './layout/diagram-layout';
import { expandBox, getBoxSize } from './layout/geometry';

const SYMBOLS_PER_GROUP = 16;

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

function groupTargetSymbols(symbols: readonly DiagramSymbol[]): DiagramSymbol[][] {
  const firstSymbols = [...groupBy(symbols, ({ tag }) => tag).values()].map(([symbol]) => symbol);
  return [...groupBy(firstSymbols, ({ id }) => Math.floor(id / SYMBOLS_PER_GROUP)).values()];
}

function haveEqualTargets(previous: DeviceTargetsProps, next: DeviceTargetsProps): boolean {
  return (
    previous.symbols === next.symbols &&
    previous.onPressDevice === next.onPressDevice &&
    next.symbols.every(({ tag }) => getDeviceStatus(tag, previous.state) === getDeviceStatus(tag, next.state))
  );
}

/** React visits every child of a list that renders, so groups let a change of state skip most of the targets. */
const TargetGroup = memo(function TargetGroup({ symbols, state, onPressDevice }: DeviceTargetsProps): ReactElement[] {
  return symbols.map((symbol) => (
    <DeviceTarget key={symbol.tag} symbol={symbol} label={describeDevice(symbol.tag, state)} onPress={onPressDevice} />
  ));
}, haveEqualTargets);

/**
 * One invisible element for each device, for screen readers and keyboards. It includes the CTs and relays at every
 * zoom scale. Touches go to the nearest symbol instead, because full-size targets would overlap.
 */
export function DeviceTargets({ symbols, state, onPressDevice }: DeviceTargetsProps): ReactElement[] {
  const groups = useMemo(() => groupTargetSymbols(symbols), [symbols]);
  return groups.map((group) => (
    <TargetGroup key={group[0].id} symbols={group} state={state} onPressDevice={onPressDevice} />
  ));
}

const styles = StyleSheet.create({
  pressed: { borderRadius: radii.tag, backgroundColor: applyOpacity(colors.selection, opacities.faint) },
});
