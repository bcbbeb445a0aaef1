import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { advanceTime } from './render';

// The mock of AppState keeps its listeners only as the recorded calls of addEventListener.
afterEach(() => {
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockClear();
});

/** Changes `AppState` as the system would. Each test starts at `active`. */
export async function setAppState(status: AppStateStatus) {
  AppState.currentState = status;
  const listeners = jest.mocked(AppState.addEventListener).mock.calls.map(([, listener]) => listener);
  act(() => listeners.forEach((listener) => listener(status)));
  await advanceTime(0);
}
