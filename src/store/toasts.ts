import { create } from "zustand";

export interface Toast {
  id: number;
  message: string;
  undo?: () => Promise<unknown>;
}

/**
 * The last toast is the one shown. Undoing it uncovers the one before, so that
 * quick deletes can all be taken back, newest first.
 */
export const useToasts = create<{ stack: Toast[] }>(() => ({ stack: [] }));

let lastId = 0;

export const showToast = (message: string, undo?: Toast["undo"]) =>
  useToasts.setState(({ stack }) => ({
    stack: [
      ...stack.filter((toast) => toast.undo),
      { id: ++lastId, message, undo },
    ],
  }));

export const dropToast = (id: number) =>
  useToasts.setState(({ stack }) => ({
    stack: stack.filter((toast) => toast.id !== id),
  }));

export const clearToasts = () => useToasts.setState({ stack: [] });
