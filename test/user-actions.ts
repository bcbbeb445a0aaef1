import { screen, userEvent } from '@testing-library/react-native';

import { advanceTime } from './render';

/** Presses a button, then applies the storage operations and renders that the press started. */
export async function pressButton(name: string | RegExp) {
  await userEvent.press(screen.getByRole('button', { name }));
  await advanceTime(0);
}
