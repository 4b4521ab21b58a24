import { create } from 'zustand';

export type Toast = { id: number; message: string; action?: { label: string; onPress(): void } };

export const useToastStore = create<{ toasts: Toast[]; nextId: number }>()(() => ({
  toasts: [],
  nextId: 0,
}));

/** Toasts stack, so that each deletion keeps its own Undo. */
export function showToast(toast: Omit<Toast, 'id'>): void {
  useToastStore.setState(({ toasts, nextId }) => ({
    toasts: [...toasts, { ...toast, id: nextId }],
    nextId: nextId + 1,
  }));
}

export function dismissAllToasts(): void {
  useToastStore.setState({ toasts: [] });
}

export function dismissToast(id: number): void {
  useToastStore.setState(({ toasts }) => ({ toasts: toasts.filter((toast) => toast.id !== id) }));
}
