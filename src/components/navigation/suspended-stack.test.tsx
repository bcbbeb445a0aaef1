import { renderWithProviders } from '@test/render';
import { pressButton } from '@test/user-actions';

import { Button } from '../button';
import { useSuspendStack } from './suspended-stack';

function SuspendButton() {
  const suspendStack = useSuspendStack();
  return <Button label="Suspend" onPress={() => suspendStack('/')} />;
}

test('the navigation state holds each suspended state once', async () => {
  const suspensionCount = 30;
  const app = await renderWithProviders(<SuspendButton />);

  for (let index = 0; index < suspensionCount; index++) await pressButton('Suspend');

  expect(JSON.stringify(app.getRouterState()).match(/suspendedState/g)).toHaveLength(suspensionCount);
});
