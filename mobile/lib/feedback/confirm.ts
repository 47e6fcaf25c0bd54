import { create } from 'zustand';
import { hideToast } from './toast';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface Asked extends Question {
  answer: (confirmed: boolean) => void;
}

export const useQuestion = create<{ asked: Asked | null }>(() => ({ asked: null }));

/** Resolves true when the user confirms, and false when they decline or dismiss the dialog. */
export function askToConfirm(question: Question): Promise<boolean> {
  useQuestion.getState().asked?.answer(false);
  // On a small screen it would lie over the dialog's buttons.
  hideToast();
  return new Promise((resolve) => {
    const answer = (confirmed: boolean): void => {
      useQuestion.setState({ asked: null });
      resolve(confirmed);
    };
    useQuestion.setState({ asked: { ...question, answer } });
  });
}
