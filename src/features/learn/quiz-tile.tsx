import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PressableCard } from '@/components/card';
import { IconTile } from '@/components/icon-tile';
import { ProgressBar } from '@/components/progress-bar';
import { Text } from '@/components/text';
import { colors, spacing } from '@/components/theme';
import { formatResumeLabel, formatScore } from '@/features/quiz/attempt-results';
import { findLastFullAttempt, findResumableAttempt } from '@/features/quiz/quiz-attempt';
import { useQuizAttemptStore } from '@/features/quiz/quiz-attempt-store';
import { quizQuestions } from '@/features/quiz/quiz-questions';
import type { QuizAttempt } from '@/features/quiz/quiz-attempt-record';
import { useRecords } from '@/utils/storage/use-records';

interface QuizStatus {
  label: string;
  value: number;
  max: number;
  color?: string;
}

function getQuizStatus(attempts: readonly QuizAttempt[]): QuizStatus {
  const resumableAttempt = findResumableAttempt(attempts);
  if (resumableAttempt) {
    const { answers, questions } = resumableAttempt;
    return { label: formatResumeLabel(resumableAttempt), value: answers.length, max: questions.length };
  }
  const lastAttempt = findLastFullAttempt(attempts);
  if (lastAttempt) {
    const { score, questions } = lastAttempt;
    return {
      label: `Last score ${formatScore(lastAttempt)}`,
      value: score,
      max: questions.length,
      color: colors.success,
    };
  }
  return { label: `${quizQuestions.length} questions`, value: 0, max: quizQuestions.length };
}

export function QuizTile(): ReactElement {
  const status = getQuizStatus(useRecords(useQuizAttemptStore()));
  return (
    <PressableCard
      aria-label={`Quiz, ${status.label}`}
      onPress={() => router.navigate('/learn/quiz')}
      style={styles.tile}
    >
      <IconTile icon={ListChecks} />
      <View style={styles.content}>
        <View style={styles.labels}>
          <Text variant="heading">Quiz</Text>
          <Text variant="caption" color={colors.textSecondary}>
            {status.label}
          </Text>
        </View>
        <ProgressBar {...status} />
      </View>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  tile: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: { flex: 1, gap: spacing.sm },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
