import { useEffect, useId, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useBreakpoints } from '../breakpoints';
import { sizes, spacing } from '../theme';
import { useToastStore } from './toast-store';
import { ToastView } from './toast-view';

/** Shows the newest toasts. Older ones return as these are dismissed. */
function ToastStack({ position }: { position: Pick<ViewStyle, 'top' | 'bottom'> }): ReactElement {
  const toasts = useStore(useToastStore(), (state) => state.toasts);
  const visibleCount = useBreakpoints().isShort ? 2 : 3;
  return (
    <View style={[styles.stack, position]}>
      {toasts.slice(-visibleCount).map((toast) => (
        <ToastView key={toast.id} toast={toast} />
      ))}
    </View>
  );
}

/** Shows toasts above the tab bar or pinned footer while no modal is open. */
export function ToastHost(): ReactElement | null {
  const isCovered = useStore(useToastStore(), (state) => state.modalHostIds.length > 0);
  const bottom = Math.max(useSafeAreaInsets().bottom, spacing.md) + sizes.largeButton + spacing.md;
  return isCovered ? null : <ToastStack position={{ bottom }} />;
}

/** A `Modal` is a separate native window, so it needs its own host. Toasts show at the top, clear of the keyboard. */
export function ModalToastHost(): ReactElement | null {
  const store = useToastStore();
  const hostId = useId();
  const isTopmost = useStore(store, (state) => state.modalHostIds.at(-1) === hostId);
  const top = useSafeAreaInsets().top + spacing.sm;

  useEffect(() => {
    store.setState(({ modalHostIds }) => ({ modalHostIds: [...modalHostIds, hostId] }));
    return () => store.setState(({ modalHostIds }) => ({ modalHostIds: modalHostIds.filter((id) => id !== hostId) }));
  }, [store, hostId]);

  return isTopmost ? <ToastStack position={{ top }} /> : null;
}

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
