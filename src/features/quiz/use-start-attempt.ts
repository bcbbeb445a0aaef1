import { useFocusEffect, type Href } from 'expo-router';
import { useCallback, useRef } from 'react';

import { useToast } from '@/components/toast/toast-store';
import { useOpenTab } from '@/components/use-open-tab';

import { getAttemptHref } from './get-attempt-href';
import { createAttempt } from './quiz-attempt';
import { saveNewAttempt, useQuizAttemptStore } from './quiz-attempt-store';
import type { QuizMode } from './quiz-attempt-record';
import type { QuizQuestion } from './quiz-schema';

/** Returns a function that saves a new attempt and passes its route to `openRoute`. A double tap starts one. */
export function useStartAttempt(
  openRoute: (href: Href) => void,
): (mode: QuizMode, questions: readonly QuizQuestion[]) => Promise<void> {
  const store = useQuizAttemptStore();
  const { showToast } = useToast();
  const openTab = useOpenTab();
  const isStartingRef = useRef(false);

  useFocusEffect(
    useCallback(() => {
      isStartingRef.current = false;
    }, []),
  );

  return async function startAttempt(mode, questions) {
    if (isStartingRef.current) return;
    isStartingRef.current = true;
    const attempt = createAttempt(mode, questions);
    const result = await saveNewAttempt(store, attempt);
    if (result.ok) {
      openRoute(getAttemptHref(attempt));
    } else {
      isStartingRef.current = false;
      const historyAction = { label: 'Open', onPress: () => openTab('/saved?segment=quiz-history') };
      showToast({
        message: result.message,
        tone: 'danger',
        action: result.reason === 'full' ? historyAction : undefined,
      });
    }
  };
}
