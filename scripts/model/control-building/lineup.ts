import type { Placement } from '../placement';
import { getFloorPosition, LINEUP, PANEL } from './building-layout';
import { CONTROL_PANEL_WIDTH, controlPanel } from './control-panel';
import { leftPanels, rightPanels } from './panel-schedule';
import { placeRelayPanel } from './relay-panel';

const CONTROL_PANEL_X = LINEUP.minX + leftPanels.length * PANEL.width + CONTROL_PANEL_WIDTH / 2;

const relayPanels = [
  ...leftPanels.map((panel, index) => ({ panel, x: LINEUP.minX + (index + 0.5) * PANEL.width })),
  ...rightPanels.map((panel, index) => ({
    panel,
    x: CONTROL_PANEL_X + CONTROL_PANEL_WIDTH / 2 + (index + 0.5) * PANEL.width,
  })),
];

/** Returns the X, in room coordinates, of the center of the panel that carries the device `tag`. */
export function getPanelX(tag: string): number {
  const entry = relayPanels.find(({ panel }) => panel.rows.some((row) => row.tags.includes(tag)));
  if (!entry) throw new Error(`No panel carries a device with tag "${tag}"`);
  return entry.x;
}

export function placeLineup(): Placement[] {
  return [
    ...relayPanels.map(({ panel, x }) => placeRelayPanel(panel, x)),
    { prototype: controlPanel, position: getFloorPosition(CONTROL_PANEL_X, LINEUP.frontZ), tags: { main: 'CP-1' } },
  ];
}
