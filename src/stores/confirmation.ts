import { create } from 'zustand';

export interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationState {
  pending: (Confirmation & { resolve: (isConfirmed: boolean) => void }) | null;
  requestConfirmation: (confirmation: Confirmation) => Promise<boolean>;
  answerConfirmation: (isConfirmed: boolean) => void;
}

export const useConfirmationStore = create<ConfirmationState>((set, get) => ({
  pending: null,
  requestConfirmation: confirmation =>
    new Promise(resolve => {
      get().pending?.resolve(false);
      set({ pending: { ...confirmation, resolve } });
    }),
  answerConfirmation: isConfirmed => {
    get().pending?.resolve(isConfirmed);
    set({ pending: null });
  },
}));
