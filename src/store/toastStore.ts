import { createStore, type StoreApi } from 'zustand/vanilla';

import type { MessageKey } from '../i18n/catalogues';

export type ToastRequest = {
  messageKey: MessageKey;
  values?: Record<string, string | number>;
  isError?: boolean;
  action?: { labelKey: MessageKey; onPress: () => void };
  /** A toast replaces the earlier one with the same `groupKey`. */
  groupKey?: string;
};

export type Toast = ToastRequest & { id: number };

export type ToastState = {
  toasts: Toast[];
  showToast: (request: ToastRequest) => void;
  dismissToast: (id: number) => void;
  dismissToastGroup: (groupKey: string) => void;
};

/** Toasts without an action confirm or report something, and only the latest of them matters. */
const STATUS_GROUP_KEY = 'status';

export function createToastStore(): StoreApi<ToastState> {
  let lastId = 0;
  return createStore((set, get) => ({
    toasts: [],
    showToast(request) {
      const groupKey = request.groupKey ?? (request.action ? undefined : STATUS_GROUP_KEY);
      if (groupKey !== undefined) get().dismissToastGroup(groupKey);
      lastId += 1;
      set({ toasts: [...get().toasts, { ...request, groupKey, id: lastId }] });
    },
    dismissToast: (id) => set({ toasts: get().toasts.filter((toast) => toast.id !== id) }),
    dismissToastGroup(groupKey) {
      const toasts = get().toasts.filter((toast) => toast.groupKey !== groupKey);
      if (toasts.length !== get().toasts.length) set({ toasts });
    },
  }));
}
