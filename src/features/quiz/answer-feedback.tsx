import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { DoubleTapGuard } from '@/components/double-tap-guard';
import { Text } from '@/components/text';
import { colors, spacing } from '@/components/theme';
import { useAnnouncement } from '@/components/use-announcement';
import { ComponentLink } from '@/features/catalog/component-link';

import type { QuizQuestion } from './quiz-schema';

interface AnswerFeedbackProps extends Pick<ViewProps, 'onLayout'> {
  question: QuizQuestion;
  isCorrect: boolean;
}

export function AnswerFeedback({ question, isCorrect, onLayout }: AnswerFeedbackProps): ReactElement {
  const { options, correctIndex, explanation, componentId } = question;
  useAnnouncement(isCorrect ? 'Correct' : `Not quite. The answer is: ${options[correctIndex]}`);

  return (
    <DoubleTapGuard onLayout={onLayout} style={styles.feedback}>
      <Text role="heading" variant="heading" color={isCorrect ? colors.success : colors.textPrimary}>
        {isCorrect ? 'Correct' : 'Not quite'}
      </Text>
      <Text color={colors.textSecondary} style={styles.explanation}>
        {explanation}
      </Text>
      <ComponentLink componentId={componentId} />
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({
  feedback: { gap: spacing.xs, paddingTop: spacing.sm },
  explanation: { marginBottom: spacing.sm },
});
