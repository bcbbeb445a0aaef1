import { router } from 'expo-router';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';

import { useBreakpoints } from '@/components/breakpoints';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { RetainedScrollContent } from '@/components/navigation/retained-scroll-content';
import { SplitLayout } from '@/components/split-layout';
import { StackScreen } from '@/components/stack-screen';
import { hues } from '@/components/theme';
import { useAnnouncement } from '@/components/use-announcement';

import { AttemptFooter } from './attempt-footer';
import { formatScore, isPerfectScore } from './attempt-results';
import { AttemptReview } from './attempt-review';
import type { QuizAttempt } from './quiz-attempt-record';
import { ScoreSummary } from './score-summary';

function FaultSimulatorLink(): ReactElement {
  return (
    <ListGroup>
      <ListRow
        title="Next: Fault Simulator"
        subtitle="Watch the protection clear a fault"
        icon={Zap}
        iconColor={hues.pink}
        onPress={() => router.navigate('/learn/faults')}
      />
    </ListGroup>
  );
}

export function ResultsView({ attempt }: { attempt: QuizAttempt }): ReactElement {
  const { isWide, isTablet } = useBreakpoints();
  useAnnouncement(`${formatScore(attempt)} correct`);

  const review = <AttemptReview attempt={attempt} />;
  const footer = <AttemptFooter attempt={attempt} openRoute={router.replace} />;

  return (
    <StackScreen title={attempt.mode === 'full' ? 'Results' : 'Results: missed only'} leadingButton="close">
      <SplitLayout
        list={
          <>
            <RetainedScrollContent name="summary">
              <ScoreSummary attempt={attempt} isLarge={isTablet} />
              {isPerfectScore(attempt) && <FaultSimulatorLink />}
              {!isWide && review}
            </RetainedScrollContent>
            {!isWide && footer}
          </>
        }
        detail={
          <>
            <RetainedScrollContent name="review">{review}</RetainedScrollContent>
            {footer}
          </>
        }
      />
    </StackScreen>
  );
}
