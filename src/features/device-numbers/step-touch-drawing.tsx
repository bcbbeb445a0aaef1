import type { ReactElement } from 'react';
import { Circle, G, Path, Rect, Text as SvgText, type TextProps } from 'react-native-svg';

import { colors, hues, opacities, typography } from '@/components/theme';

export const STEP_TOUCH_SIZE = { width: 360, height: 310 } as const;

const GRADE_Y = 128;
const GRID_Y = 146;
const SOIL_BOTTOM_Y = 170;
const GRID_VOLTAGE_Y = 198;
const REMOTE_EARTH_Y = 284;

const PLOT_START_X = 14;
const PLOT_END_X = 346;
const STRUCTURE_X = 44;
const MESH_SPACING = 60;
const GRID_EDGE_X = STRUCTURE_X + 2 * MESH_SPACING;
const TOUCH_X = STRUCTURE_X + MESH_SPACING / 2;
const STEP_X = 186;
const HALF_STRIDE = 12;
const REMOTE_POLE_X = 300;
const TRANSFER_X = 330;

// Fractions of the ground potential rise.
const PEAK_SURFACE_VOLTAGE = 0.9;
const MESH_SAG = 0.26;
const DECAY_LENGTH = 46;

const HAZARD_COLORS = { touch: hues.amber, step: hues.cyan, transferred: hues.violet };

// Limbs of a person whose feet are at the origin.
const REACHING_LIMBS = 'M-3 -2L-2 -24M3 -2L2 -24M-2 -40L-13 -33L-24 -35M3 -40L8 -32L7 -23';
const WALKING_LIMBS = `M${-HALF_STRIDE} -2L-5 -12L-1 -24M${HALF_STRIDE} -2L8 -14L1 -24M-2 -40L-9 -33L-11 -25M2 -40L7 -31L14 -28`;

/** Returns the plot's y for the surface at `x`. The curve is illustrative, not a field solution. */
function getSurfaceVoltageY(x: number): number {
  const fraction =
    x <= GRID_EDGE_X
      ? PEAK_SURFACE_VOLTAGE - MESH_SAG * Math.abs(Math.sin((Math.PI * (x - STRUCTURE_X)) / MESH_SPACING))
      : PEAK_SURFACE_VOLTAGE * Math.exp((GRID_EDGE_X - x) / DECAY_LENGTH);
  return REMOTE_EARTH_Y - fraction * (REMOTE_EARTH_Y - GRID_VOLTAGE_Y);
}

function drawSurfaceVoltage(): string {
  const xValues = Array.from({ length: PLOT_END_X - PLOT_START_X + 1 }, (_, index) => PLOT_START_X + index);
  return `M${xValues.map((x) => `${x} ${getSurfaceVoltageY(x).toFixed(2)}`).join('L')}`;
}

function Label(props: TextProps): ReactElement {
  const { fontFamily, fontSize } = typography.label;
  return <SvgText fontFamily={fontFamily} fontSize={fontSize} fill={colors.textSecondary} {...props} />;
}

function Person({ x, limbs, color }: { x: number; limbs: string; color: string }): ReactElement {
  return (
    <G transform={`translate(${x} ${GRADE_Y})`}>
      <Path d={limbs} stroke={color} strokeWidth={4} />
      <Path d="M0 -39V-25" stroke={color} strokeWidth={9} />
      <Circle cy={-50} r={4.5} fill={color} />
      <Path d="M-5.5 -52a5.5 5.5 0 0 1 11 0h2v1.5h-15v-1.5z" fill={colors.textPrimary} />
    </G>
  );
}

function GroundSection(): ReactElement {
  return (
    <G>
      <Rect
        y={GRADE_Y}
        width={STEP_TOUCH_SIZE.width}
        height={SOIL_BOTTOM_Y - GRADE_Y}
        fill={hues.orange}
        fillOpacity={opacities.tint}
      />
      <Path d={`M0 ${GRADE_Y}H${STEP_TOUCH_SIZE.width}`} stroke={colors.borderStrong} />
      <Rect y={GRADE_Y} width={STEP_X + 24} height={6} fill={colors.borderStrong} />
      <Path
        d={`M2 ${GRADE_Y + 3}H${STEP_X + 22}`}
        stroke={colors.textTertiary}
        strokeWidth={2}
        strokeDasharray={[0.5, 4, 1.5, 5]}
      />
      <Path d={`M${STEP_X + 20} ${GRADE_Y + 7}l6 8h5`} stroke={colors.textTertiary} strokeWidth={1} />
      <Label x={STEP_X + 34} y={GRADE_Y + 19}>
        Crushed rock
      </Label>
      <Path d={`M0 ${GRID_Y}H${GRID_EDGE_X}v21M${STRUCTURE_X} ${GRADE_Y}v39`} stroke={hues.green} strokeWidth={2} />
      {[STRUCTURE_X, STRUCTURE_X + MESH_SPACING, GRID_EDGE_X].map((x) => (
        <Circle key={x} cx={x} cy={GRID_Y} r={3.2} fill={hues.green} />
      ))}
      <Label x={STRUCTURE_X + MESH_SPACING} y={GRID_Y + 17} textAnchor="middle" fill={hues.green}>
        Ground grid
      </Label>
    </G>
  );
}

function FaultedStructure(): ReactElement {
  return (
    <G transform={`translate(${STRUCTURE_X} 0)`}>
      <Path d="M-32 22h64" stroke={colors.textSecondary} strokeWidth={3} />
      <Path d={`M0 22v32m-5 -26${'h10m-10 5'.repeat(5)}`} stroke={colors.textTertiary} strokeWidth={2} />
      <Path
        d={`M-11 54h22v4h-7V${GRADE_Y}h-8V58h-7z`}
        fill={colors.borderStrong}
        stroke={colors.textTertiary}
        strokeWidth={1}
      />
      <Path d="M13 24l6 9l-8 4l8 7l-9 9M-12 68v44m-4 -6l4 6l4 -6" stroke={colors.fault} strokeWidth={2} />
      <Label x={25} y={43} fill={colors.fault}>
        Fault
      </Label>
    </G>
  );
}

function OutgoingWire(): ReactElement {
  const postX = GRID_EDGE_X - MESH_SPACING / 2;
  const midspanX = (postX + REMOTE_POLE_X) / 2;
  return (
    <G>
      <Path
        d={`M${postX} ${GRADE_Y - 2}V38M${REMOTE_POLE_X - 4} ${GRADE_Y - 2}V38`}
        stroke={colors.borderStrong}
        strokeWidth={4}
      />
      <Path d={`M${postX - 4} ${GRID_Y}V42Q${midspanX} 62 ${REMOTE_POLE_X} 42V86`} stroke={hues.green} />
      <Rect
        x={REMOTE_POLE_X - 6}
        y={86}
        width={10}
        height={14}
        rx={2}
        fill={colors.surfaceRaised}
        stroke={hues.green}
      />
      <Label x={midspanX - 2} y={34} textAnchor="middle">
        Wire bonded to the grid
      </Label>
    </G>
  );
}

/** A dimension line at `x` between two voltages. */
function VoltageSpan({ x, fromY, toY, color }: { x: number; fromY: number; toY: number; color: string }): ReactElement {
  return <Path d={`M${x - 4} ${fromY}h8m-4 0V${toY}m-4 0h8`} stroke={color} strokeWidth={2} />;
}

function VoltagePlot(): ReactElement {
  const curve = drawSurfaceVoltage();
  const footPoints = [STEP_X - HALF_STRIDE, STEP_X + HALF_STRIDE].map((x) => ({ x, y: getSurfaceVoltageY(x) }));
  const stepSpanX = STEP_X + 2 * HALF_STRIDE;
  const { touch, step, transferred } = HAZARD_COLORS;
  return (
    <G>
      <Path
        d={`${curve}V${REMOTE_EARTH_Y}H${PLOT_START_X}z`}
        fill={colors.textPrimary}
        fillOpacity={opacities.subtleTint}
      />
      <Path d={`M${PLOT_START_X} ${REMOTE_EARTH_Y}H${PLOT_END_X}`} stroke={colors.borderStrong} />
      <Path d={`M${PLOT_START_X} ${GRID_VOLTAGE_Y}H${PLOT_END_X}`} stroke={hues.green} strokeDasharray={[5, 4]} />
      <Path d={curve} stroke={colors.textPrimary} />
      <G strokeWidth={1} strokeDasharray={[1, 3]} strokeOpacity={opacities.scrim}>
        <Path d={`M${TOUCH_X} ${SOIL_BOTTOM_Y}V${GRID_VOLTAGE_Y}`} stroke={touch} />
        <Path d={footPoints.map(({ x, y }) => `M${x} ${GRADE_Y}V${y}H${stepSpanX}`).join('')} stroke={step} />
        <Path d={`M${TRANSFER_X} ${GRADE_Y}V${GRID_VOLTAGE_Y}`} stroke={transferred} />
      </G>
      <VoltageSpan x={TOUCH_X} fromY={GRID_VOLTAGE_Y} toY={getSurfaceVoltageY(TOUCH_X)} color={touch} />
      <VoltageSpan x={stepSpanX} fromY={footPoints[0].y} toY={footPoints[1].y} color={step} />
      <VoltageSpan x={TRANSFER_X} fromY={GRID_VOLTAGE_Y} toY={getSurfaceVoltageY(TRANSFER_X)} color={transferred} />
      <Label x={TOUCH_X} y={getSurfaceVoltageY(TOUCH_X) + 16} textAnchor="middle" fill={touch}>
        Touch voltage
      </Label>
      <Label x={stepSpanX + 8} y={footPoints[0].y + 12} fill={step}>
        Step voltage
      </Label>
      <Label x={TRANSFER_X - 8} y={254} textAnchor="end" fill={transferred}>
        Transferred
      </Label>
      <Label x={TRANSFER_X - 8} y={267} textAnchor="end" fill={transferred}>
        voltage
      </Label>
      <Label x={TRANSFER_X - 8} y={GRID_VOLTAGE_Y - 7} textAnchor="end" fill={hues.green}>
        Ground potential rise
      </Label>
      <Label x={PLOT_START_X + 8} y={REMOTE_EARTH_Y - 9} fill={colors.textPrimary}>
        Surface voltage
      </Label>
      <Label x={PLOT_START_X} y={REMOTE_EARTH_Y + 15}>
        Remote earth, 0 V
      </Label>
    </G>
  );
}

/** A section through a faulted yard above a plot of its surface voltage, as children of an `Svg` of `STEP_TOUCH_SIZE`. */
export function StepTouchDrawing(): ReactElement {
  return (
    <G fill="none" strokeWidth={1.5} strokeLinecap="round" strokeLinejoin="round">
      <GroundSection />
      <FaultedStructure />
      <OutgoingWire />
      <VoltagePlot />
      <Person x={TOUCH_X} limbs={REACHING_LIMBS} color={HAZARD_COLORS.touch} />
      <Person x={STEP_X} limbs={WALKING_LIMBS} color={HAZARD_COLORS.step} />
      <Person x={TRANSFER_X} limbs={REACHING_LIMBS} color={HAZARD_COLORS.transferred} />
    </G>
  );
}
