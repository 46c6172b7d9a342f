import { create } from "zustand";

interface ToastState {
  /** A new object for each call of showToast, so that a repeated message restarts its timeout. */
  toast: { message: string } | null;
}

export const useToastStore = create<ToastState>(() => ({ toast: null }));

export function showToast(message: string): void {
  useToastStore.setState({ toast: { message } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
