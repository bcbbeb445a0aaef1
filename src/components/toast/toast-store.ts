import { createStore, useStore, type StoreApi } from 'zustand';

import { createStoreContext } from '@/utils/create-store-context';

import type { StatusTone } from '../status-tones';

export interface ToastOptions {
  message: string;
  /** Adds the tone's icon. */
  tone?: StatusTone;
  action?: { label: string; onPress: () => void };
}

export interface Toast extends ToastOptions {
  id: number;
}

interface ToastActions {
  /** Replaces earlier toasts, except those with an action, which stay available. */
  showToast: (options: ToastOptions) => void;
  dismissToast: (id: number) => void;
  dismissAllToasts: () => void;
}

export type ToastStore = StoreApi<{
  /** Oldest first. */
  toasts: Toast[];
  /** The hosts inside open modals, topmost last. */
  modalHostIds: string[];
  actions: ToastActions;
}>;

export function createToastStore(): ToastStore {
  let nextId = 0;
  return createStore((set) => ({
    toasts: [],
    modalHostIds: [],
    actions: {
      showToast: (options) =>
        set(({ toasts }) => ({ toasts: [...toasts.filter((toast) => toast.action), { ...options, id: nextId++ }] })),
      dismissToast: (id) => set(({ toasts }) => ({ toasts: toasts.filter((toast) => toast.id !== id) })),
      dismissAllToasts: () => set({ toasts: [] }),
    },
  }));
}

export const [useToastStore, provideToastStore] = createStoreContext<ToastStore>('toast');

export function useToast(): ToastActions {
  return useStore(useToastStore(), (state) => state.actions);
}
