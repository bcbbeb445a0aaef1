import { Fragment, memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { opacities } from '@/components/theme';
import { groupBy } from '@/utils/group-by';

import type { DiagramState } from '../diagram-state';
import type { Conductor } from '../layout/diagram-layout';
import type { Point } from '../layout/geometry';
import type { Wire } from '../layout/placement';
import { drawCircle } from '../layout/symbol-shapes';
import { getVoltageColor, STATUS_COLORS } from './diagram-colors';

const JUNCTION_RADIUS = 1.9;

const DE_ENERGIZED_DASHES = [3, 2];
const CONTROL_DASHES = [1.6, 1.2];

export function drawPolyline(points: readonly Point[]): string {
  return `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;
}

function drawJunction({ start, hasJunction }: Conductor): string {
  return hasJunction ? drawCircle(start.x, start.y, JUNCTION_RADIUS) : '';
}

function getConductorColor({ connection }: Conductor, { faultedTags, flow }: DiagramState): string {
  const { id, fromTag, toTag, voltageKv } = connection;
  if (faultedTags.includes(fromTag) || faultedTags.includes(toTag)) return STATUS_COLORS.faulted;
  return flow.directionByConnectionId.has(id) ? getVoltageColor(voltageKv) : STATUS_COLORS['de-energized'];
}

interface ConductorPathsProps {
  conductors: readonly Conductor[];
  state: DiagramState;
}

/** The primary circuit, as one path for each color. */
export const ConductorPaths = memo(function ConductorPaths({ conductors, state }: ConductorPathsProps): ReactElement[] {
  return [...groupBy(conductors, (conductor) => getConductorColor(conductor, state))].map(([color, group]) => (
    <Fragment key={color}>
      <Path
        d={group.map(({ start, end }) => drawPolyline([start, end])).join('')}
        fill="none"
        stroke={color}
        strokeDasharray={color === STATUS_COLORS['de-energized'] ? DE_ENERGIZED_DASHES : undefined}
      />
      {group.some(({ hasJunction }) => hasJunction) && <Path d={group.map(drawJunction).join('')} fill={color} />}
    </Fragment>
  ));
});

/** The secondary circuits: solid from CTs and VTs, and dashed for trip and control signals. */
export const WirePaths = memo(function WirePaths({ wires }: { wires: readonly Wire[] }): ReactElement[] {
  return [...groupBy(wires, ({ kind }) => kind)].map(([kind, group]) => (
    <Path
      key={kind}
      d={group.map(({ points }) => drawPolyline(points)).join('')}
      fill="none"
      stroke={STATUS_COLORS.secondary}
      strokeOpacity={opacities.scrim}
      strokeDasharray={kind === 'control' ? CONTROL_DASHES : undefined}
    />
  ));
});
