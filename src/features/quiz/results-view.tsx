import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useBreakpoints } from '@/components/breakpoints';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { DoubleTapGuard } from '@/components/double-tap-guard';
import { PinnedFooter } from '@/components/pinned-footer';
import { ScrollContent } from '@/components/scroll-content';
import { SectionHeading } from '@/components/section-heading';
import { SplitLayout } from '@/components/split-layout';
import { StackScreen } from '@/components/stack-screen';
import { spacing } from '@/components/theme';
import { useAnnouncement } from '@/components/use-announcement';

import { AttemptActions } from './attempt-actions';
import { formatScore, getMissedQuestions, isPerfectScore } from './attempt-results';
import { MissedQuestionCard } from './missed-question-card';
import { quizQuestions } from './quiz-questions';
import type { QuizAttempt } from './quiz-attempt-record';
import { ScoreSummary } from './score-summary';
import { useStartAttempt } from './use-start-attempt';

function AttemptReview({ attempt }: { attempt: QuizAttempt }): ReactElement {
  if (isPerfectScore(attempt)) {
    return (
      <Callout
        tone="success"
        title="Nothing to review"
        message="Next, watch the protection clear a fault step by step."
      >
        <Button
          label="Fault Simulator"
          icon={Zap}
          trailingIcon={ChevronRight}
          onPress={() => router.navigate('/learn/faults')}
          style={styles.link}
        />
      </Callout>
    );
  }
  return (
    <>
      <SectionHeading title="What you missed" />
      {getMissedQuestions(attempt).map((missedQuestion) => (
        <MissedQuestionCard key={missedQuestion.questionId} {...missedQuestion} />
      ))}
    </>
  );
}

export function ResultsView({ attempt }: { attempt: QuizAttempt }): ReactElement {
  const { isWide } = useBreakpoints();
  const startAttempt = useStartAttempt();
  useAnnouncement(`${formatScore(attempt)} correct`);

  function retryMissedQuestions(): Promise<void> {
    const missedQuestions = getMissedQuestions(attempt).map(({ question }) => question);
    return startAttempt('missedOnly', missedQuestions);
  }

  const footer = (
    <PinnedFooter>
      <DoubleTapGuard>
        <AttemptActions
          mainAction={
            isPerfectScore(attempt) ? undefined : { label: 'Retry missed only', onPress: retryMissedQuestions }
          }
          onNewAttempt={() => startAttempt('full', quizQuestions)}
        />
      </DoubleTapGuard>
    </PinnedFooter>
  );

  return (
    <StackScreen title={attempt.mode === 'full' ? 'Results' : 'Results: missed only'} leadingButton="close">
      <SplitLayout
        list={
          <>
            <ScrollContent>
              <ScoreSummary attempt={attempt} />
              {!isWide && <AttemptReview attempt={attempt} />}
            </ScrollContent>
            {!isWide && footer}
          </>
        }
        detail={
          <>
            <ScrollContent>
              <AttemptReview attempt={attempt} />
            </ScrollContent>
            {footer}
          </>
        }
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
