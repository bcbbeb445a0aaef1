import { memo, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { colors } from '@/components/theme';

import type { DeviceStatus } from '../diagram-state';
import type { Placement } from '../layout/placement';
import { symbolShapes } from '../layout/symbol-shapes';
import { getDeviceColor } from './diagram-colors';

interface SymbolPathsProps {
  symbol: Placement;
  status: DeviceStatus;
  /** Independent of `status`, because a faulted device can be open or closed. */
  isOpen: boolean;
}

/** A symbol in diagram units. It inherits its stroke width. */
export const SymbolPaths = memo(function SymbolPaths({ symbol, status, isOpen }: SymbolPathsProps): ReactElement {
  const { tag, kind, position, xAxis, yAxis } = symbol;
  const shape = symbolShapes[kind];
  const { strokePath, fillPath } = isOpen && shape.openPaths ? shape.openPaths : shape;
  const color = getDeviceColor(tag, isOpen && !shape.openPaths ? 'de-energized' : status);
  return (
    <G transform={`matrix(${[xAxis, yAxis, position].map(({ x, y }) => `${x} ${y}`).join(' ')})`} fill="none">
      {shape.maskPath && <Path d={shape.maskPath} fill={colors.background} />}
      {fillPath && <Path d={fillPath} fill={color} />}
      <Path d={strokePath} stroke={color} />
      {shape.secondaryPath && (
        <Path d={shape.secondaryPath} stroke={status === 'energized' ? colors.mediumVoltage : color} />
      )}
    </G>
  );
});
