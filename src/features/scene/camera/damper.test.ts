import { stepDamper } from './damper';

const START = { value: 0, velocity: 0 };

function stepToward100(damper: typeof START, elapsedSeconds: number) {
  return stepDamper(damper, 100, { elapsedSeconds, decaySeconds: 0.05, tolerance: 0.01 });
}

test('the result does not depend on the frame rate', () => {
  expect(stepToward100(stepToward100(START, 0.03), 0.03).value).toBeCloseTo(stepToward100(START, 0.06).value);
});

test('a very long time step ends exactly on the target', () => {
  expect(stepToward100(START, 60)).toEqual({ value: 100, velocity: 0 });
});

test('a negative time step changes nothing', () => {
  expect(stepToward100(START, -1)).toEqual(START);
});
