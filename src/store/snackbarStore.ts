import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AccessibilityService } from '@/lib/services';

export type SnackbarMessage = {
  text: string;
  isError?: boolean;
  action?: { label: string; onPress: () => unknown };
};

type State = {
  message: SnackbarMessage | null;
  /** While a sheet is open, it displays the message instead of the screen behind it. */
  isSheetOpen: boolean;
  /** Replaces the current message and announces it to screen readers. */
  showMessage: (message: SnackbarMessage) => void;
  dismissMessage: () => void;
  dismissPersistentMessage: () => void;
  setSheetOpen: (isSheetOpen: boolean) => void;
};

export type SnackbarStore = StoreApi<State>;

/** Errors and messages with an action have no timeout; navigation or the next write clears them. */
export function isPersistentMessage(message: SnackbarMessage): boolean {
  return Boolean(message.isError || message.action);
}

export function createSnackbarStore(accessibility: AccessibilityService): SnackbarStore {
  return createStore((set, get) => ({
    message: null,
    isSheetOpen: false,
    showMessage: (message) => {
      set({ message });
      const { text, action } = message;
      accessibility.announceMessage(action ? `${text}. ${action.label} is available.` : text);
    },
    dismissMessage: () => set({ message: null }),
    dismissPersistentMessage: () => {
      const { message } = get();
      if (message && isPersistentMessage(message)) {
        set({ message: null });
      }
    },
    setSheetOpen: (isSheetOpen) => set({ isSheetOpen }),
  }));
}
