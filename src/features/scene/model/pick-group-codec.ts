import type { PickGroup } from '../scene-manifest';
import { LAYERS, type ModelLayout } from './model-format';

// Pick groups are binary because as JSON they would be most of the text that Hermes decodes, slowly, at launch.

/** Device index, layer index, open mesh flag, six bounds, then the lengths of the boxes and cylinders that follow. */
const HEADER_LENGTH = 11;

export function encodePickGroups(groups: readonly PickGroup[], deviceTags: ModelLayout['deviceTags']): Float32Array {
  const records = groups.flatMap(({ tag, layer, isOpenMesh, bounds, boxes, cylinders }) => [
    [deviceTags.indexOf(tag), LAYERS.indexOf(layer), Number(isOpenMesh), ...bounds.min, ...bounds.max],
    [boxes.length, cylinders.length],
    Array.from(boxes),
    Array.from(cylinders),
  ]);
  return new Float32Array(records.flat());
}

export function decodePickGroups(values: Float32Array, deviceTags: ModelLayout['deviceTags']): PickGroup[] {
  const groups: PickGroup[] = [];
  let offset = 0;

  function readValues(count: number): Float32Array {
    const start = offset;
    offset += count;
    return values.subarray(start, offset);
  }

  while (offset < values.length) {
    const [deviceIndex, layerIndex, openMeshFlag, minX, minY, minZ, maxX, maxY, maxZ, boxLength, cylinderLength] =
      readValues(HEADER_LENGTH);
    groups.push({
      tag: deviceTags[deviceIndex],
      layer: LAYERS[layerIndex],
      isOpenMesh: openMeshFlag === 1,
      bounds: { min: [minX, minY, minZ], max: [maxX, maxY, maxZ] },
      boxes: readValues(boxLength),
      cylinders: readValues(cylinderLength),
    });
  }
  return groups;
}
