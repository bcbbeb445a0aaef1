import { addVectors } from '@/utils/vector';

import { SIDES } from '../geometry/spacing';
import type { ViewHint } from '../model-types';
import type { Placement, StationSection } from '../placement';
import { batteryCables, batteryRack, RACK_SPACING } from './battery-rack';
import { BUILDING, BUILDING_POSITION, getFloorPosition, LINEUP, PARTITION_X } from './building-layout';
import { buildingShell } from './building-shell';
import { gpsAntenna } from './gps-antenna';
import { getPanelX, placeLineup } from './lineup';
import { operatorDesk } from './operator-desk';
import { cableTray, eyewashStation, floorSlab, printTable } from './room-fixtures';
import { acPanel, batteryCharger } from './station-service-panels';

/** Far enough toward +Z that the panels on the partition do not hide the battery from the overview. */
const BATTERY_CENTER = { x: -4.77, z: 0.4 };

/** Frames the two racks. */
const BATTERY_VIEW_HINT: ViewHint = {
  direction: { azimuthDeg: 78, elevationDeg: 28 },
  focusBounds: {
    min: addVectors(getFloorPosition(BATTERY_CENTER.x, BATTERY_CENTER.z), [-1.25, 0.1, -1.15]),
    max: addVectors(getFloorPosition(BATTERY_CENTER.x, BATTERY_CENTER.z), [1.2, 1.1, 1.25]),
  },
};

const CLOCK_PANEL_POSITION = getFloorPosition(getPanelX('CLK-1'), LINEUP.frontZ);

/** Frames the clock at the top of its panel, without its antenna on the roof. */
const CLOCK_VIEW_HINT: ViewHint = {
  focusBounds: {
    min: addVectors(CLOCK_PANEL_POSITION, [-0.25, 1.93, 0]),
    max: addVectors(CLOCK_PANEL_POSITION, [0.25, 2.08, 0.08]),
  },
};

function placeRelayRoom(): Placement[] {
  const partitionFaceX = PARTITION_X + 0.06;
  return [
    ...placeLineup(),
    { prototype: cableTray, position: getFloorPosition(0, 0), tags: {} },
    { prototype: printTable, position: getFloorPosition(0.6, 2), tags: {} },
    { prototype: operatorDesk, position: getFloorPosition(5, 1.3), tags: { main: 'HMI-1' } },
    {
      prototype: batteryCharger,
      position: getFloorPosition(partitionFaceX, -0.15),
      rotationDeg: 90,
      tags: { main: 'CHG-1' },
    },
    { prototype: acPanel, position: getFloorPosition(partitionFaceX, 1.3), rotationDeg: 90, tags: { main: 'ACP-1' } },
  ];
}

function placeBatteryRoom(): Placement[] {
  const { x, z } = BATTERY_CENTER;
  const tags = { main: 'BAT-1' };
  return [
    ...SIDES.map((side) => ({
      prototype: batteryRack,
      position: getFloorPosition(x, z + (side * RACK_SPACING) / 2),
      tags,
    })),
    { prototype: batteryCables, position: getFloorPosition(x, z), tags },
    { prototype: eyewashStation, position: getFloorPosition(-5.9, 2.15), tags },
  ];
}

/** Returns the control building and everything in it. */
export function createControlBuilding(): StationSection {
  return {
    placements: [
      { prototype: buildingShell, position: BUILDING_POSITION, tags: { main: 'BLDG-1' } },
      { prototype: floorSlab, position: BUILDING_POSITION, tags: {} },
      ...placeRelayRoom(),
      ...placeBatteryRoom(),
      {
        prototype: gpsAntenna,
        position: addVectors(BUILDING_POSITION, [getPanelX('CLK-1'), BUILDING.ridgeY, 0]),
        tags: { main: 'CLK-1' },
      },
    ],
    jumpers: [],
    runs: [],
    viewHintsByTag: { 'CLK-1': CLOCK_VIEW_HINT, 'BAT-1': BATTERY_VIEW_HINT },
  };
}
