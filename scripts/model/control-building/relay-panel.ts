import { materials } from '../materials';
import { getGridPoints, type FaceBlock, type FaceBuilder } from '../parts/face-builder';
import { addNameplate } from '../parts/labels';
import type { Placement } from '../placement';
import { FRONT_VIEW_DIRECTION, getFloorPosition, LINEUP, PANEL } from './building-layout';
import { addTestSwitch, RACK_UNIT, RACK_WIDTH } from './faceplate-parts';
import { interiorMaterials } from './interior-materials';
import { addCabinetVent, addPanelCabinet } from './panel-cabinet';
import type { PanelDefinition, PanelRow } from './panel-schedule';

const RACK_TOP_Y = 2.1;
const RACK_BOTTOM_Y = 0.42;
const NAMEPLATE_ROW_HEIGHT = 0.06;
const TEST_SWITCH_ROW_HEIGHT = 0.1;
const ROW_GAP = 0.05;
const DOOR_HANDLE: FaceBlock = { center: [0.263, 1.1], size: [0.016, 0.13, 0.025] };

/** Adds a row that hangs from the origin of `face`, each device in the slot named by its tag. Returns its height. */
function addRow(face: FaceBuilder, { faceplate, tags, readout = '' }: PanelRow): number {
  const { height, testSwitchCount = 0 } = faceplate;
  const testSwitchY = -NAMEPLATE_ROW_HEIGHT - height - TEST_SWITCH_ROW_HEIGHT / 2;
  getGridPoints({ columnCount: tags.length, pitch: [RACK_WIDTH / 2, 0] }).forEach((origin, index) => {
    const device = face.withSlot(tags[index]).withOrigin(origin);
    addNameplate(device, { text: tags[index], center: [0, -NAMEPLATE_ROW_HEIGHT / 2], textHeight: 0.022 });
    faceplate.addShapes(device.withOrigin([0, -NAMEPLATE_ROW_HEIGHT - height / 2]), readout);
    for (const center of getGridPoints({ center: [0, testSwitchY], columnCount: testSwitchCount, pitch: [0.22, 0] })) {
      addTestSwitch(device, center);
    }
  });
  return NAMEPLATE_ROW_HEIGHT + height + (testSwitchCount > 0 ? TEST_SWITCH_ROW_HEIGHT : 0);
}

/** Covers the unused rack space below `topY`. */
function addBlankingPlates(door: FaceBuilder, topY: number): void {
  const platePitch = 4 * RACK_UNIT;
  for (let y = RACK_BOTTOM_Y; y + platePitch <= topY; y += platePitch) {
    door.addDecal({
      center: [0, y + platePitch / 2],
      size: [RACK_WIDTH, platePitch - 0.008],
      material: interiorMaterials.blankingPlate,
    });
  }
}

/** Returns one panel of the lineup at `x` in room coordinates. Its cabinet belongs to no device. */
export function placeRelayPanel({ title, rows }: PanelDefinition, x: number): Placement {
  const tags = rows.flatMap((row) => row.tags);
  return {
    position: getFloorPosition(x, LINEUP.frontZ),
    tags: Object.fromEntries(tags.map((tag) => [tag, tag])),
    prototype: {
      name: `panel-${title.toLowerCase().replace(' ', '-')}`,
      triangleBudget: { coarse: 300, detailed: 2800 },
      viewHintsBySlot: Object.fromEntries(tags.map((tag) => [tag, { direction: FRONT_VIEW_DIRECTION }])),
      addShapes(builder) {
        const door = addPanelCabinet(builder, { width: PANEL.width, title });
        let topY = RACK_TOP_Y;
        for (const row of rows) topY -= addRow(door.withOrigin([0, topY]), row) + ROW_GAP;
        addBlankingPlates(door, topY);
        addCabinetVent(door, 0);
        if (builder.isDetailed) door.addBlock({ ...DOOR_HANDLE, material: materials.black });
      },
    },
  };
}
