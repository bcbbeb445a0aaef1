import { memo, type ReactElement } from 'react';
import { Text as SvgText } from 'react-native-svg';

import { colors, typography } from '@/components/theme';

import type { DeviceStatus } from '../diagram-state';
import { LABEL_SCALES, type Placement } from '../layout/placement';
import { symbolShapes } from '../layout/symbol-shapes';
import type { DiagramLabel } from '../place-labels';
import { getDeviceColor } from './diagram-colors';

// Text is laid out in points, outside the scaled group, so that glyphs are measured at their displayed size.

/** Half of the font's cap height, as a fraction of the font size. */
const BASELINE_OFFSET_RATIO = 0.35;

/** Indexed by the x component of a label's direction, plus 1. */
const TEXT_ANCHORS = ['end', 'middle', 'start'] as const;

const COLORED_TAG_STATUSES: readonly DeviceStatus[] = ['faulted', 'failed', 'secondary'];

const { fontFamily, fontSize, lineHeight } = typography.monoDiagram;

/** A change of state leaves most lines as they are. */
const TextLine = memo(SvgText);

interface TextProps {
  status: DeviceStatus;
  /** Points per diagram unit. */
  scale: number;
}

/** The device numbers or letter inside a symbol. */
export function SymbolCaption({ symbol, status, scale }: TextProps & { symbol: Placement }): ReactElement[] {
  const { tag, kind, position, captionLines = [] } = symbol;
  const { captionHeight = 0, fillPath } = symbolShapes[kind];
  const outlineColor = status === 'secondary' ? colors.textPrimary : getDeviceColor(tag, status);
  return captionLines.map((line, index) => (
    <TextLine
      key={line}
      x={position.x * scale}
      y={(position.y + (index - (captionLines.length - 1) / 2 + BASELINE_OFFSET_RATIO) * captionHeight) * scale}
      fontFamily={fontFamily}
      fontSize={captionHeight * scale}
      textAnchor="middle"
      fill={fillPath && status !== 'open' ? colors.background : outlineColor}
    >
      {line}
    </TextLine>
  ));
}

function getLineColor(line: string, { tag, kind, minLabelScale }: Placement, status: DeviceStatus): string {
  if (line === status) return getDeviceColor(tag, status);
  if (line !== tag) return colors.textTertiary;
  if (kind === 'bus' || COLORED_TAG_STATUSES.includes(status)) return getDeviceColor(tag, status);
  return minLabelScale <= LABEL_SCALES.breaker ? colors.textPrimary : colors.textSecondary;
}

export function LabelText({
  label,
  status,
  scale,
  fontScale,
}: TextProps & { label: DiagramLabel; fontScale: number }): ReactElement[] {
  const { symbol, lines, box, direction } = label;
  const anchorX = [box.right, (box.left + box.right) / 2, box.left][direction.x + 1];
  return lines.map((line, index) => (
    <TextLine
      key={line}
      x={anchorX * scale}
      y={box.top * scale + ((index + 0.5) * lineHeight + BASELINE_OFFSET_RATIO * fontSize) * fontScale}
      fontFamily={fontFamily}
      fontSize={fontSize * fontScale}
      textAnchor={TEXT_ANCHORS[direction.x + 1]}
      fill={getLineColor(line, symbol, status)}
    >
      {line}
    </TextLine>
  ));
}
