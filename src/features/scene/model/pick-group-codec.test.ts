import { decodePickGroups, encodePickGroups } from './pick-group-codec';

test('decoding restores the encoded groups', () => {
  const bounds = { min: [-1, 0, -2], max: [1, 3, 2.5] };
  const groups = [
    {
      tag: 'T1',
      layer: 'equipment',
      isOpenMesh: false,
      bounds,
      boxes: Float32Array.of(-1, 0, -2, 1, 3, 2.5),
      cylinders: Float32Array.of(),
    },
    {
      tag: null,
      layer: 'structure',
      isOpenMesh: true,
      bounds,
      boxes: Float32Array.of(),
      cylinders: Float32Array.of(0, 0, 0, 0, 3, 0, 0.25),
    },
  ];
  const deviceTags = [null, 'T2', 'T1'];
  expect(decodePickGroups(encodePickGroups(groups, deviceTags), deviceTags)).toEqual(groups);
});
