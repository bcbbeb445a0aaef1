import { type ReactElement, useRef } from 'react';
import { type LayoutChangeEvent, type ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useBreakpoints } from '@/components/breakpoints';
import { Button } from '@/components/button';
import { GradientScrim } from '@/components/gradient-scrim';
import { PinnedFooter } from '@/components/pinned-footer';
import { ProgressBar } from '@/components/progress-bar';
import { ScrollContent } from '@/components/scroll-content';
import { StackScreen } from '@/components/stack-screen';
import { Text } from '@/components/text';
import { sizes, spacing } from '@/components/theme';
import { useScreenReaderFocus } from '@/components/use-screen-reader-focus';
import { ComponentPicture } from '@/features/catalog/component-picture';

import { AnswerFeedback } from './answer-feedback';
import { AnswerOption, type Verdict } from './answer-option';
import { getAttemptQuestion } from './quiz-attempt';
import type { QuizAnswer, QuizAttempt } from './quiz-attempt-record';
import { QUIZ_TOPICS } from './quiz-topics';

const OPTION_LETTERS = ['A', 'B', 'C', 'D'];

interface QuestionViewProps {
  attempt: QuizAttempt;
  questionIndex: number;
  onAnswer: (optionIndex: number) => void;
  onNext: () => void;
}

function getVerdict(optionIndex: number, correctIndex: number, { chosen }: QuizAnswer): Verdict | undefined {
  if (optionIndex === correctIndex) return 'correct';
  return optionIndex === chosen ? 'incorrect' : undefined;
}

export function QuestionView({ attempt, questionIndex, onAnswer, onNext }: QuestionViewProps): ReactElement {
  const { isLandscape, isShort, isNarrow, isTablet } = useBreakpoints();
  const hasPromptPane = isLandscape && isTablet;
  const hasOptionsPane = isLandscape && !isTablet;
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const question = getAttemptQuestion(attempt, questionIndex);
  const answer = attempt.answers.at(questionIndex);
  const questionCount = attempt.questions.length;
  const topic = QUIZ_TOPICS[question.topic];
  const title = `Question ${questionIndex + 1} of ${questionCount}`;
  const promptRef = useScreenReaderFocus(question.id);

  function scrollToFeedback({ nativeEvent }: LayoutChangeEvent): void {
    scrollViewRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: !isMotionReduced });
  }

  const prompt = (
    <>
      {isTablet && (
        <ComponentPicture
          componentId={question.pictureComponentId ?? question.componentId}
          isFlexible={hasPromptPane}
        />
      )}
      <View style={styles.prompt}>
        <Text variant="captionMedium" color={topic.color}>
          {topic.name}
        </Text>
        <Text ref={promptRef} role="heading" variant={isShort || isNarrow ? 'heading' : 'prompt'}>
          {question.prompt}
        </Text>
      </View>
    </>
  );

  const options = (
    <View style={styles.options}>
      {question.options.map((text, optionIndex) => (
        <AnswerOption
          key={text}
          letter={OPTION_LETTERS[optionIndex]}
          text={text}
          isAnswered={answer !== undefined}
          verdict={answer && getVerdict(optionIndex, question.correctIndex, answer)}
          onPress={() => onAnswer(optionIndex)}
        />
      ))}
    </View>
  );

  return (
    <StackScreen title={title} leadingButton="close">
      <View style={[styles.column, { maxWidth: isLandscape ? sizes.maxContentWidth : sizes.maxTextWidth }]}>
        <View style={styles.progress}>
          <ProgressBar label="Questions answered" value={attempt.answers.length} max={questionCount} />
        </View>
        <View style={styles.panes}>
          {hasPromptPane && (
            <ScrollContent key={question.id} style={styles.pane}>
              {prompt}
            </ScrollContent>
          )}
          <View style={styles.pane}>
            <ScrollContent key={question.id} ref={scrollViewRef} contentContainerStyle={styles.aboveFooter}>
              {!hasPromptPane && prompt}
              {!hasOptionsPane && options}
              {answer && <AnswerFeedback question={question} isCorrect={answer.correct} onLayout={scrollToFeedback} />}
            </ScrollContent>
            {/* Always present, so that it never appears under a finger that is tapping an option. */}
            <PinnedFooter>
              <Button
                label={questionIndex + 1 < questionCount ? 'Next question' : 'See results'}
                variant="primary"
                disabled={!answer}
                onPress={onNext}
              />
            </PinnedFooter>
          </View>
          {hasOptionsPane && (
            <ScrollContent key={question.id} style={styles.pane}>
              {options}
            </ScrollContent>
          )}
          <GradientScrim edge="top" height={spacing.sm} />
        </View>
      </View>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', alignSelf: 'center' },
  progress: { paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1, flexBasis: 0 },
  aboveFooter: { paddingBottom: spacing.lg },
  prompt: { gap: spacing.sm, marginBottom: spacing.xs },
  options: { gap: spacing.sm },
});
