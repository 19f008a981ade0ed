import { create } from 'zustand';

import { messageOf } from '../utils/errors';

interface Question {
  title: string;
  message: string;
  action: string;
  cancel?: string;
  danger?: boolean;
}

interface Prompts {
  toast: { message: string; failed: boolean } | null;
  question: (Question & { answer: (yes: boolean) => void }) | null;
}

export const usePrompts = create<Prompts>(() => ({ toast: null, question: null }));

export const showToast = (message: string) => usePrompts.setState({ toast: { message, failed: false } });

export const showError = (error: unknown) =>
  usePrompts.setState({ toast: { message: messageOf(error), failed: true } });

/** Puts a question to the user in a sheet, and calls `onYes` if they agree. */
export const confirm = (question: Question, onYes: () => unknown) =>
  usePrompts.setState({
    question: {
      ...question,
      answer(yes) {
        usePrompts.setState({ question: null });
        if (yes) onYes();
      },
    },
  });
