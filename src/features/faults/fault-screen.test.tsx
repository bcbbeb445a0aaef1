import { advanceTime, renderRoute, setScreenSize } from '@test/render';

import { screen, userEvent, within } from '@testing-library/react-native';

import { layOutDiagram } from '@test/diagram';
import { createSceneCrashStorage } from '@test/scene-crash';
import { pressButton } from '@test/user-actions';

import { getFaultScenario } from './fault-scenarios';
import { getStepDurationMs } from './use-playback';

const ROUTE = '/learn/faults/bus-fault';
const { steps } = getFaultScenario('bus-fault');

async function advanceSteps(stepCount: number) {
  for (let index = 0; index < stepCount; index++) await pressButton('Next');
}

function expectStep(order: number) {
  expect(screen.getByRole('heading', { name: steps[order - 1].title })).toBeOnTheScreen();
}

function getEventRows() {
  return within(screen.getByLabelText('Sequence of events')).getAllByRole('listitem');
}

test('the list shows the location and protection of a scenario, and opens it', async () => {
  const app = await renderRoute('/learn/faults');
  expect(screen.getAllByRole('button', { name: /Protection:/ })).toHaveLength(7);
  await pressButton(/Insulator flashover on Bus A\. Protection: 87B, 86B/);
  expect(app.getPathname()).toBe(ROUTE);
});

test('a step shows its stage, its time and the feeders in service', async () => {
  await renderRoute(ROUTE);
  await advanceSteps(3);
  expect(screen.getByText('Step 4 of 8 · Breaker open')).toBeOnTheScreen();
  expect(screen.getByText('4.5 cycles')).toBeOnTheScreen();
  expect(screen.getByText('Feeders in service: 2 of 4')).toBeOnTheScreen();
});

test('the sequence of events grows with Next and shrinks with Back', async () => {
  await renderRoute(ROUTE);
  await advanceSteps(3);
  expect(getEventRows()[3]).toHaveTextContent(/75 ms.*52-L1 open/);
  await pressButton('Back');
  expect(getEventRows()).toHaveLength(3);
  expect(screen.getByText('Feeders in service: 4 of 4')).toBeOnTheScreen();
});

test('Play advances at once, runs to the last step and offers a replay', async () => {
  await renderRoute(ROUTE);
  await pressButton('Play');
  expectStep(2);
  for (const step of steps.slice(1)) await advanceTime(getStepDurationMs(step));
  expectStep(8);
  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
  await pressButton('Replay');
  expectStep(1);
});

test.each([
  ['Pause', 2],
  ['Next', 3],
  ['Back', 1],
])('%s stops playback', async (buttonName, expectedOrder) => {
  await renderRoute(ROUTE);
  await pressButton('Play');
  await pressButton(buttonName);
  await advanceTime(60_000);
  expectStep(expectedOrder);
});

test('a relay opens its card, and playback is paused at the same step on return', async () => {
  const app = await renderRoute(ROUTE);
  await pressButton('Play');
  await userEvent.press(screen.getByRole('link', { name: /^87B-A, Operates/ }));
  expect(app.getPathname()).toBe('/components/bus-differential-relay');
  await advanceTime(60_000);
  await pressButton('Go back');
  expectStep(2);
  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

test.each(['phoneLandscape', 'tablet', 'tabletLandscape'] as const)(
  'resizing to %s keeps the step and the sequence of events',
  async (sizeName) => {
    await renderRoute(ROUTE);
    await advanceSteps(2);
    setScreenSize(sizeName);
    expectStep(3);
    expect(getEventRows()).toHaveLength(3);
  },
);

test('the diagram shows the state of the current step', async () => {
  await renderRoute(ROUTE);
  await advanceSteps(3);
  await userEvent.press(screen.getByRole('tab', { name: 'Diagram' }));
  await layOutDiagram();
  expect(screen.getByLabelText('BUS-A, 230 kV Bus A, faulted')).toBeOnTheScreen();
  expect(screen.getByLabelText('52-L1, Line 1 breaker, open')).toBeOnTheScreen();
  expect(screen.getByLabelText('T1, Transformer 1, de-energized')).toBeOnTheScreen();
});

test('without 3D, the diagram follows the steps', async () => {
  await renderRoute(ROUTE, createSceneCrashStorage());
  await layOutDiagram();
  await advanceSteps(3);
  expect(screen.getByText('3D view unavailable on this device')).toBeOnTheScreen();
  expect(screen.getByLabelText('52-BT, 230 kV tie breaker, open')).toBeOnTheScreen();
});

test('the last step leads to the start of the next scenario', async () => {
  const app = await renderRoute(ROUTE);
  await advanceSteps(steps.length - 1);
  await pressButton(/^Try next/);
  expect(app.getPathname()).toBe('/learn/faults/transformer-fault');
  expect(screen.getByRole('button', { name: 'Back' })).toBeDisabled();
});

test('the next scenario keeps the diagram view', async () => {
  await renderRoute(ROUTE);
  await userEvent.press(screen.getByRole('tab', { name: 'Diagram' }));
  await advanceSteps(steps.length - 1);
  await pressButton(/^Try next/);
  expect(screen.getByRole('tab', { name: 'Diagram' })).toBeSelected();
});

test('switching to the diagram keeps the step', async () => {
  await renderRoute(ROUTE);
  await advanceSteps(1);
  await userEvent.press(screen.getByRole('tab', { name: 'Diagram' }));
  expectStep(2);
});

test('an unknown scenario shows the not-found screen', async () => {
  await renderRoute('/learn/faults/meteor-strike');
  expect(screen.getByText('Fault scenario not found')).toBeOnTheScreen();
});
