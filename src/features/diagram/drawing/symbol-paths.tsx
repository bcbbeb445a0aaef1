import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { colors } from '@/components/theme';

import { getDeviceStatus, type DiagramState } from '../diagram-state';
import type { DiagramSymbol } from '../layout/diagram-layout';
import { getDeviceColor } from './diagram-colors';

type PathsByColor = Map<string, string>;

interface SymbolPathsProps {
  symbols: readonly DiagramSymbol[];
  state: DiagramState;
}

function appendPath(pathsByColor: PathsByColor, color: string, path: string | undefined): void {
  if (path) pathsByColor.set(color, (pathsByColor.get(color) ?? '') + path);
}

function mergeSymbolPaths({ symbols, state }: SymbolPathsProps): Record<'fills' | 'strokes', PathsByColor> {
  const fills: PathsByColor = new Map();
  const strokes: PathsByColor = new Map();
  for (const { tag, paths, openPaths } of symbols) {
    const status = getDeviceStatus(tag, state);
    // Independent of `status`, because a faulted device can be open or closed.
    const isOpen = state.openTags.includes(tag);
    const { maskPath, fillPath, strokePath, secondaryPath } = isOpen && openPaths ? openPaths : paths;
    const color = getDeviceColor(tag, isOpen && !openPaths ? 'de-energized' : status);
    appendPath(fills, colors.background, maskPath);
    appendPath(fills, color, fillPath);
    appendPath(strokes, color, strokePath);
    appendPath(strokes, status === 'energized' ? colors.mediumVoltage : color, secondaryPath);
  }
  return { fills, strokes };
}

/**
 * Symbols in diagram units, with an inherited stroke width. Every SVG element is a native view, so all symbols of one
 * color share one filled and one stroked path.
 */
export function SymbolPaths(props: SymbolPathsProps): ReactElement {
  const { fills, strokes } = mergeSymbolPaths(props);
  return (
    <>
      {[...fills].map(([color, path]) => (
        <Path key={color} d={path} fill={color} />
      ))}
      {[...strokes].map(([color, path]) => (
        <Path key={color} d={path} fill="none" stroke={color} />
      ))}
    </>
  );
}
