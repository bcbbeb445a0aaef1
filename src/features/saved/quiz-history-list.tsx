import { router } from 'expo-router';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';

import { NothingSaved } from './nothing-saved';

export function QuizHistoryList(): ReactElement {
  return (
    <NothingSaved
      icon={ListChecks}
      message="Every quiz attempt is kept here, with its score and the questions you missed."
      action={{ label: 'Take the quiz', icon: GraduationCap, onPress: () => router.navigate('/learn/quiz') }}
    />
  );
}
