import { createArchPath, createBentPath, createSagPath, joinPaths } from './curves';

const FROM = [0, 10, 0];
const TO = [8, 6, 0];

test('a slack span joins its ends and hangs by its sag at the midpoint', () => {
  expect(createSagPath(FROM, TO, 1.5, 2)).toEqual([FROM, [4, 6.5, 0], TO]);
});

test('an arch joins its ends and stands at its rise at the midpoint', () => {
  expect(createArchPath(FROM, TO, 1.5, 2)).toEqual([FROM, [expect.closeTo(4), expect.closeTo(9.5), 0], TO]);
});

test('a bend replaces its corner and leaves the ends in place', () => {
  const corner = [4, 0, 0];

  const path = createBentPath([[0, 0, 0], corner, [4, 4, 0]], 1);

  expect(path.slice(0, 2)).toEqual([
    [0, 0, 0],
    [3, 0, 0],
  ]);
  expect(path.slice(-2)).toEqual([
    [4, 1, 0],
    [4, 4, 0],
  ]);
  expect(path).not.toContainEqual(corner);
});

test('joined paths list a shared point once', () => {
  expect(
    joinPaths([
      [FROM, TO],
      [TO, FROM],
    ]),
  ).toEqual([FROM, TO, FROM]);
});
