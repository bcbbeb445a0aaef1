import { addGroundPigtail } from '../parts/ground-pigtail';
import { buildShapes } from '../placement';
import { FENCE } from '../site-plan';
import { createGroundGrid } from './ground-grid';

const groundedPost = {
  addShapes: (builder) =>
    addGroundPigtail(builder, [
      [0, 1, 0],
      [0, 0, 0],
    ]),
};

function getRiserTops(postPosition) {
  const [grid] = createGroundGrid([{ prototype: groundedPost, position: postPosition, tags: {} }]).placements;
  return buildShapes(grid.prototype, 'coarse')
    .ribbons.map(({ points }) => points[0])
    .filter(([, y]) => y === 0);
}

test('a ground lead in the yard gets a riser', () => {
  expect(getRiserTops([10, 0, 5])).toEqual([[10, 0, 5]]);
});

test('a ground lead beyond the outer loop gets no riser', () => {
  expect(getRiserTops([FENCE.maxX + 5, 0, 5])).toEqual([]);
});
