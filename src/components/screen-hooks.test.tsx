import { setAppState } from '@test/app-state';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler, Platform } from 'react-native';

import { renderWithProviders } from '@test/render';

import { Text } from './text';
import { useAndroidBack } from './use-android-back';
import { useIsScreenActive } from './use-is-screen-active';

describe('useIsScreenActive', () => {
  function ActivityLabel() {
    return <Text>{useIsScreenActive() ? 'active' : 'paused'}</Text>;
  }

  test.each(['inactive', 'background'] as const)('is false while AppState is %s', async (appState) => {
    await renderWithProviders(<ActivityLabel />);
    const label = screen.getByText('active');

    await setAppState(appState);
    expect(label).toHaveTextContent('paused');
  });

  test('is false under another screen', async () => {
    await renderWithProviders(<ActivityLabel />);
    const label = screen.getByText('active');

    act(() => router.push('/'));

    expect(label).toHaveTextContent('paused');
  });
});

describe('useAndroidBack', () => {
  function Overlay({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
    useAndroidBack(isOpen, onClose);
    return null;
  }

  async function pressBackOnOverlay(isOpen: boolean) {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener').mockClear();
    const onClose = jest.fn();
    await renderWithProviders(<Overlay isOpen={isOpen} onClose={onClose} />);
    addEventListener.mock.calls.findLast(([, handlePress]) => handlePress());
    return onClose;
  }

  test('closes an open overlay, on Android only', async () => {
    expect(await pressBackOnOverlay(true)).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  });

  test('ignores the press while the overlay is closed', async () => {
    expect(await pressBackOnOverlay(false)).not.toHaveBeenCalled();
  });
});
