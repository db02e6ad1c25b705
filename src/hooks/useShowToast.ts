import type { ToastState } from '../store/toastStore';
import { useAppStore } from './useAppStore';

export function useShowToast(): ToastState['showToast'] {
  return useAppStore('toasts', (state) => state.showToast);
}
