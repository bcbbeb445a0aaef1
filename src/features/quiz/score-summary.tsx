import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { Divider } from '@/components/divider';
import { Icon } from '@/components/icon';
import { ProgressBar } from '@/components/progress-bar';
import { Text } from '@/components/text';
import { colors, maxBarFontScale, sizes, spacing } from '@/components/theme';

import {
  findWeakestTopic,
  formatScore,
  formatScorePercent,
  getTopicScores,
  isPerfectScore,
  type TopicScore,
} from './attempt-results';
import type { QuizAttempt } from './quiz-attempt-record';
import { QUIZ_TOPICS } from './quiz-topics';
import { ScoreRing } from './score-ring';

function getStudyAdvice(topicScores: readonly TopicScore[]): string {
  const weakestTopic = findWeakestTopic(topicScores);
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

export function ScoreSummary({ attempt }: { attempt: QuizAttempt }): ReactElement {
  const topicScores = getTopicScores(attempt);
  const isPerfect = isPerfectScore(attempt);
  return (
    <Card style={styles.card}>
      <View style={styles.score}>
        <ScoreRing attempt={attempt} diameter={sizes.scoreRing}>
          {isPerfect ? (
            <Icon icon={Trophy} size="xl" color={colors.success} />
          ) : (
            <Text variant="monoTitle" maxFontSizeMultiplier={maxBarFontScale}>
              {formatScorePercent(attempt)}
            </Text>
          )}
        </ScoreRing>
        <View style={styles.scoreText}>
          <Text role="heading" variant="title">{`${formatScore(attempt)} correct`}</Text>
          <Text color={isPerfect ? colors.success : colors.textSecondary}>
            {isPerfect ? 'Perfect score' : getStudyAdvice(topicScores)}
          </Text>
        </View>
      </View>
      <Divider />
      {topicScores.map((topicScore) => (
        <TopicScoreBar key={topicScore.topic} {...topicScore} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, paddingBottom: spacing.screen },
  score: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  scoreText: { flex: 1, gap: spacing.xs },
  topic: { gap: spacing.sm },
  topicLabels: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
