import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, type PathProps } from 'react-native-svg';

import { applyOpacity, colors, opacities } from '@/components/theme';

import { type Practice, PRACTICES } from './practices';
import type { Shape } from './violation-schema';
import { getDrawing } from './violations';

const VIEW_BOX_WIDTH = 160;
const VIEW_BOX_HEIGHT = 112;
const STROKE_WIDTHS = { equipment: 1.5, practice: 2 };

interface ShapeGroupProps {
  shapes: readonly Shape[];
  stroke: string;
  strokeWidth: number;
  fill: string;
}

function ShapeGroup({ shapes, stroke, strokeWidth, fill }: ShapeGroupProps): ReactElement {
  const propsByStyle: Record<Shape['style'], PathProps> = {
    line: {},
    filled: { fill },
    dashed: { strokeDasharray: [3, 5] },
    faint: { strokeOpacity: opacities.faint, strokeWidth: strokeWidth / 2 },
  };
  return (
    <G stroke={stroke} strokeWidth={strokeWidth} strokeLinecap="round" strokeLinejoin="round">
      {shapes.map(({ part, path, style }) => (
        <Path key={part} d={path} fill="none" {...propsByStyle[style]} />
      ))}
    </G>
  );
}

/** A decorative sketch that fills its parent's width. */
export function ViolationDrawing({ violationId, practice }: { violationId: string; practice: Practice }): ReactElement {
  const drawing = getDrawing(violationId);
  const { color } = PRACTICES[practice];
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}>
        <ShapeGroup
          shapes={drawing.equipment}
          stroke={colors.textTertiary}
          strokeWidth={STROKE_WIDTHS.equipment}
          fill={colors.surfaceRaised}
        />
        <ShapeGroup
          shapes={drawing[practice]}
          stroke={color}
          strokeWidth={STROKE_WIDTHS.practice}
          fill={applyOpacity(color, opacities.tint)}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: VIEW_BOX_WIDTH / VIEW_BOX_HEIGHT },
});
