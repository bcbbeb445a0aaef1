import ListChecks from 'lucide-react-native/icons/list-checks';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { Divider } from '@/components/divider';
import { Icon } from '@/components/icon';
import { ProgressBar } from '@/components/progress-bar';
import { Text } from '@/components/text';
import { colors, maxBarFontScale, sizes, spacing } from '@/components/theme';
import { useIsTextLarge } from '@/components/use-is-text-large';

import {
  describeAttempt,
  findWeakestTopic,
  formatScorePercent,
  getTopicScores,
  isPerfectScore,
  type TopicScore,
} from './attempt-results';
import type { QuizAttempt } from './quiz-attempt-record';
import { QUIZ_TOPICS } from './quiz-topics';
import { ScoreRing } from './score-ring';

function getScoreComment(attempt: QuizAttempt): string {
  if (attempt.finishedAt === null) return `${attempt.score} correct so far`;
  if (isPerfectScore(attempt)) return 'Perfect score';
  const weakestTopic = findWeakestTopic(getTopicScores(attempt));
  return weakestTopic
    ? `${QUIZ_TOPICS[weakestTopic].name} needs the most work.`
    : 'Read why, then retry what you missed.';
}

function TopicScoreBar({ topic, score, questionCount }: TopicScore): ReactElement {
  const { name, color } = QUIZ_TOPICS[topic];
  return (
    <View style={styles.topic}>
      <View style={styles.topicLabels}>
        <Text style={styles.fill}>{name}</Text>
        <Text variant="monoCaption" color={colors.textSecondary}>{`${score}/${questionCount}`}</Text>
      </View>
      <ProgressBar label={name} value={score} max={questionCount} color={color} isSegmented />
    </View>
  );
}

interface ScoreSummaryProps {
  attempt: QuizAttempt;
  /** Puts a larger ring above the score instead of beside it. */
  isLarge?: boolean;
}

function RingLabel({ attempt, isLarge }: ScoreSummaryProps): ReactElement {
  const iconSize = isLarge ? 'xxl' : 'xl';
  if (attempt.finishedAt === null) return <Icon icon={ListChecks} size={iconSize} color={colors.textSecondary} />;
  if (isPerfectScore(attempt)) return <Icon icon={Trophy} size={iconSize} color={colors.success} />;
  return (
    <Text variant={isLarge ? 'monoDisplay' : 'monoTitle'} maxFontSizeMultiplier={maxBarFontScale}>
      {formatScorePercent(attempt)}
    </Text>
  );
}

export function ScoreSummary({ attempt, isLarge }: ScoreSummaryProps): ReactElement {
  const topicScores = getTopicScores(attempt);
  const isPerfect = isPerfectScore(attempt);
  const isStacked = useIsTextLarge() || isLarge;
  return (
    <Card style={styles.card}>
      <View style={isStacked ? styles.stackedScore : styles.score}>
        <ScoreRing attempt={attempt} diameter={isLarge ? sizes.largeScoreRing : sizes.scoreRing}>
          <RingLabel attempt={attempt} isLarge={isLarge} />
        </ScoreRing>
        <View style={[styles.scoreText, !isStacked && styles.fill]}>
          <Text role="heading" variant="title" style={isStacked && styles.centeredText}>
            {describeAttempt(attempt).title}
          </Text>
          <Text color={isPerfect ? colors.success : colors.textSecondary} style={isStacked && styles.centeredText}>
            {getScoreComment(attempt)}
          </Text>
        </View>
      </View>
      {topicScores.length > 0 && <Divider />}
      {topicScores.map((topicScore) => (
        <TopicScoreBar key={topicScore.topic} {...topicScore} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, paddingBottom: spacing.screen },
  score: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  stackedScore: { alignItems: 'center', gap: spacing.xl, paddingTop: spacing.lg, paddingBottom: spacing.sm },
  scoreText: { gap: spacing.xs },
  centeredText: { textAlign: 'center' },
  topic: { gap: spacing.sm },
  topicLabels: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
