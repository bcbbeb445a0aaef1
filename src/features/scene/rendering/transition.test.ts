import { Transition } from './transition';

/** The first value has no duration, and the second takes 160 ms. */
function createStartedTransition() {
  const transition = new Transition(Float32Array.of(0, 0), [0, 160]);
  transition.advanceTo(0, false);
  transition.setTargets(Float32Array.of(1, 1));
  return transition;
}

test('targets set before the first frame apply at once', () => {
  const transition = new Transition(Float32Array.of(0), [160]);
  transition.setTargets(Float32Array.of(1));
  transition.advanceTo(0, false);
  expect([...transition.values]).toEqual([1]);
});

test('after an idle period, a value without duration jumps and the other moves by one frame', () => {
  const transition = createStartedTransition();
  transition.advanceTo(60_000, false);
  expect(transition.values[0]).toBe(1);
  expect(transition.values[1]).toBeCloseTo(0.1);
});

test('a transition ends exactly on its target', () => {
  const transition = createStartedTransition();
  transition.advanceTo(1000, false);
  expect(transition.isActive).toBe(true);
  transition.advanceTo(1200, false);
  expect([...transition.values]).toEqual([1, 1]);
  expect(transition.isActive).toBe(false);
});

test('a new target reverses from the current value', () => {
  const transition = createStartedTransition();
  transition.advanceTo(1000, false);
  transition.advanceTo(1064, false);
  transition.setTargets(Float32Array.of(0, 0));
  transition.advanceTo(1096, false);
  expect(transition.values[1]).toBeCloseTo(0.3);
});
