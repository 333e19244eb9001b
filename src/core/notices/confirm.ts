import { create } from "zustand";

export interface Question {
  readonly title: string;
  readonly body: string;
  readonly confirmLabel: string;
  readonly destructive?: boolean;
}

interface OpenQuestion extends Question {
  readonly answer: (confirmed: boolean) => void;
}

export const useOpenQuestion = create<OpenQuestion | null>(() => null);

/** Asks in an in-app sheet, as `Alert` does nothing in a browser. */
export function confirm(question: Question): Promise<boolean> {
  useOpenQuestion.getState()?.answer(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean) => {
      useOpenQuestion.setState(null, true);
      resolve(confirmed);
    };
    useOpenQuestion.setState({ ...question, answer }, true);
  });
}
