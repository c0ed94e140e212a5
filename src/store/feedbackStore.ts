import { create } from 'zustand';

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface FeedbackState {
  toast: Toast | null;
  confirmation: (Confirmation & { resolve: (isConfirmed: boolean) => void }) | null;
}

export const useFeedbackStore = create<FeedbackState>(() => ({ toast: null, confirmation: null }));

export function showToast(toast: Toast): void {
  useFeedbackStore.setState({ toast });
}

/** Asks a question in a sheet. Close any other sheet first: iOS presents one at a time. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  return new Promise(resolve => {
    useFeedbackStore.getState().confirmation?.resolve(false);
    useFeedbackStore.setState({ confirmation: { ...confirmation, resolve } });
  });
}
