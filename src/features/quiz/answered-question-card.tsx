import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { applyOpacity, colors, opacities, radii, spacing } from '@/components/theme';
import { ComponentLink } from '@/features/catalog/component-link';

import { type Verdict, VERDICTS } from './answer-option';
import type { AnsweredQuestion } from './attempt-results';
import { QUIZ_TOPICS } from './quiz-topics';

function ReviewedOption({ text, verdict }: { text: string; verdict: Verdict }): ReactElement {
  const { color, icon, label } = VERDICTS[verdict];
  return (
    <View
      accessible
      aria-label={`${label}: ${text}`}
      style={[styles.option, { backgroundColor: applyOpacity(color, opacities.subtleTint) }]}
    >
      <Icon icon={icon} color={color} />
      <Text style={styles.optionText}>{text}</Text>
    </View>
  );
}

export function AnsweredQuestionCard({ question, questionNumber, chosen, correct }: AnsweredQuestion): ReactElement {
  const topic = QUIZ_TOPICS[question.topic];
  return (
    <Card style={styles.card}>
      <View style={styles.group}>
        <Text variant="captionMedium" color={topic.color}>{`Question ${questionNumber} · ${topic.name}`}</Text>
        <Text variant="bodyMedium">{question.prompt}</Text>
      </View>
      <View style={styles.group}>
        {!correct && <ReviewedOption text={question.options[chosen]} verdict="incorrect" />}
        <ReviewedOption text={question.options[question.correctIndex]} verdict="correct" />
      </View>
      <Text color={colors.textSecondary}>{question.explanation}</Text>
      <ComponentLink componentId={question.componentId} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  group: { gap: spacing.xs },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.tile,
  },
  optionText: { flex: 1 },
});
