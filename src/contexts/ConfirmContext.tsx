import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useState,
} from 'react';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { useRequired } from './requiredContext';

export interface Question {
  title: string;
  lines: string[];
  /** The confirming button's label. Without one, the dialog only informs. */
  action?: string;
  isRisky?: boolean;
}

export type OpenQuestion = Question & { answer: (isConfirmed: boolean) => void };

const ConfirmContext = createContext<StoreApi<OpenQuestion | null> | null>(null);

export function ConfirmProvider({ children }: PropsWithChildren): ReactElement {
  const [store] = useState(() => createStore<OpenQuestion | null>(() => null));
  return <ConfirmContext value={store}>{children}</ConfirmContext>;
}

export const useOpenQuestion = (): OpenQuestion | null => useStore(useRequired(ConfirmContext));

/** Asks in a dialog. A newer question answers an open one with no. */
export function useConfirm(): (question: Question) => Promise<boolean> {
  const store = useRequired(ConfirmContext);
  return useCallback(
    (question) =>
      new Promise((resolve) => {
        store.getState()?.answer(false);
        const answer = (isConfirmed: boolean): void => {
          store.setState(null, true);
          resolve(isConfirmed);
        };
        store.setState({ ...question, answer }, true);
      }),
    [store],
  );
}
