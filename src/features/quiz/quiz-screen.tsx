import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBreakpoints } from '@/components/breakpoints';
import { Button } from '@/components/button';
import { IconTile } from '@/components/icon-tile';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { PinnedFooter } from '@/components/pinned-footer';
import { ScrollContent } from '@/components/scroll-content';
import { SectionHeading } from '@/components/section-heading';
import { StackScreen } from '@/components/stack-screen';
import { Text } from '@/components/text';
import { colors, spacing } from '@/components/theme';
import { TitleBlock } from '@/components/title-block';
import { ComponentPicture } from '@/features/catalog/component-picture';
import { groupBy } from '@/utils/group-by';
import { useRecords } from '@/utils/storage/use-records';

import { AttemptActions } from './attempt-actions';
import { describeAttempt, formatResumeLabel } from './attempt-results';
import { getAttemptHref } from './get-attempt-href';
import { findLastFullAttempt, findResumableAttempt } from './quiz-attempt';
import { useQuizAttemptStore } from './quiz-attempt-store';
import { quizQuestions } from './quiz-questions';
import type { QuizAttempt } from './quiz-attempt-record';
import type { QuizTopic } from './quiz-schema';
import { QUIZ_TOPICS } from './quiz-topics';
import { ScoreRing } from './score-ring';
import { useStartAttempt } from './use-start-attempt';

const questionsByTopic = groupBy(quizQuestions, (question) => question.topic);

function TopicRow({ topic, questionCount }: { topic: QuizTopic; questionCount: number }): ReactElement {
  const { name, summary, color, icon } = QUIZ_TOPICS[topic];
  const { isTablet } = useBreakpoints();
  return (
    <View
      accessible
      aria-label={`${name}, ${questionCount} questions. ${summary}`}
      style={[styles.topicRow, isTablet && styles.tabletTopicRow]}
    >
      <IconTile icon={icon} color={color} isLarge={isTablet} />
      <TitleBlock title={name} subtitle={summary} style={styles.fill} />
      <Text variant="monoCaption" color={colors.textSecondary}>
        {questionCount}
      </Text>
    </View>
  );
}

function AttemptSection({ title, attempt }: { title: string; attempt: QuizAttempt }): ReactElement {
  return (
    <>
      <SectionHeading title={title} />
      <ListGroup>
        <ListRow
          {...describeAttempt(attempt)}
          leading={<ScoreRing attempt={attempt} />}
          onPress={() => router.navigate(getAttemptHref(attempt))}
        />
      </ListGroup>
    </>
  );
}

export function QuizScreen(): ReactElement {
  const { isLandscape, isShort } = useBreakpoints();
  const attempts = useRecords(useQuizAttemptStore());
  const resumableAttempt = findResumableAttempt(attempts);
  const lastAttempt = findLastFullAttempt(attempts);
  const startAttempt = useStartAttempt(router.replace);

  function startFullAttempt(): Promise<void> {
    return startAttempt('full', quizQuestions);
  }

  const footer = resumableAttempt ? (
    <AttemptActions
      mainAction={{
        label: formatResumeLabel(resumableAttempt),
        onPress: () => router.replace(getAttemptHref(resumableAttempt)),
      }}
      onNewAttempt={startFullAttempt}
    />
  ) : (
    <Button label="Start quiz" variant="primary" onPress={startFullAttempt} />
  );

  const introduction = (
    <View style={[styles.section, isLandscape && styles.growing]}>
      <ComponentPicture componentId="hv-circuit-breaker" isFlexible={isLandscape} />
      <Text role="heading" variant="title" style={!isShort && styles.title}>
        {`${quizQuestions.length} exam-style questions`}
      </Text>
      <Text color={colors.textSecondary}>
        Every answer is explained and saved as you go, so you can stop at any question.
      </Text>
    </View>
  );

  return (
    <StackScreen title="Quiz">
      <View style={styles.panes}>
        {isLandscape && <ScrollContent style={styles.pane}>{introduction}</ScrollContent>}
        <View style={styles.pane}>
          <ScrollContent>
            {!isLandscape && introduction}
            <View style={styles.section}>
              {resumableAttempt && <AttemptSection title="In progress" attempt={resumableAttempt} />}
              {lastAttempt && <AttemptSection title="Last score" attempt={lastAttempt} />}
              <SectionHeading title="Topics" />
              <ListGroup>
                {[...questionsByTopic].map(([topic, questions]) => (
                  <TopicRow key={topic} topic={topic} questionCount={questions.length} />
                ))}
              </ListGroup>
            </View>
          </ScrollContent>
          <PinnedFooter>{footer}</PinnedFooter>
        </View>
      </View>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1, flexBasis: 0 },
  growing: { flexGrow: 1 },
  section: { gap: spacing.sm },
  title: { marginTop: spacing.sm },
  fill: { flex: 1 },
  topicRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  tabletTopicRow: { gap: spacing.lg, paddingVertical: spacing.xl },
});
