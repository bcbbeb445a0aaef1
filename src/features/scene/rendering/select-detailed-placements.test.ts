import { selectDetailedPlacements } from './select-detailed-placements';

function createPlacement(prototypeIndex, x, tag) {
  return { prototypeIndex, bounds: { min: [x, 0, 0], max: [x + 1, 1, 1] }, tags: [tag] };
}

const cost = { drawCallCount: 1, triangleCount: 100 };
const request = {
  placements: [createPlacement(0, 8, 'far'), createPlacement(1, 4, 'middle'), createPlacement(0, 0, 'near')],
  prototypeCosts: [cost, cost],
  budget: { drawCallCount: 10, triangleCount: 1000 },
  highlightedTags: [],
  target: [0, 0, 0],
  distance: 20,
  focalLength: 1000,
  maxGap: 30,
};

test('the triangle budget goes to the placements nearest the target', () => {
  expect(selectDetailedPlacements({ ...request, budget: { drawCallCount: 10, triangleCount: 250 } })).toEqual([1, 2]);
});

test('a highlighted placement precedes nearer ones', () => {
  expect(selectDetailedPlacements({ ...request, budget: cost, highlightedTags: ['far'] })).toEqual([0]);
});

test('placements of one prototype share a draw call', () => {
  expect(selectDetailedPlacements({ ...request, budget: { drawCallCount: 1, triangleCount: 1000 } })).toEqual([0, 2]);
});

test('a placement beyond maxGap stays coarse', () => {
  expect(selectDetailedPlacements({ ...request, maxGap: 5 })).toEqual([1, 2]);
});

test('a prototype that is not drawn stays coarse', () => {
  expect(selectDetailedPlacements({ ...request, prototypeCosts: [cost, null] })).toEqual([0, 2]);
});

test('everything is coarse at a small scale', () => {
  expect(selectDetailedPlacements({ ...request, focalLength: 100 })).toEqual([]);
});

test('everything is coarse in the overview, on any screen', () => {
  expect(selectDetailedPlacements({ ...request, distance: 200, focalLength: 5000 })).toEqual([]);
});
