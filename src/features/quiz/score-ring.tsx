import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors, sizes } from '@/components/theme';

import type { QuizAnswer, QuizAttempt } from './quiz-attempt-record';

// In units of the 100 × 100 view box.
const RADIUS = 46;
const STROKE_WIDTH = 8;
const SEGMENT_GAP_RAD = 0.05;

function formatRingPoint(angleRad: number): string {
  return `${(RADIUS * Math.sin(angleRad)).toFixed(2)} ${(-RADIUS * Math.cos(angleRad)).toFixed(2)}`;
}

/** Segments run clockwise from the top. */
function createSegmentPath(index: number, segmentCount: number): string {
  const sweepRad = (2 * Math.PI) / segmentCount;
  const start = formatRingPoint(index * sweepRad + SEGMENT_GAP_RAD / 2);
  const end = formatRingPoint((index + 1) * sweepRad - SEGMENT_GAP_RAD / 2);
  const largeArcFlag = segmentCount === 1 ? 1 : 0;
  return `M${start}A${RADIUS} ${RADIUS} 0 ${largeArcFlag} 1 ${end}`;
}

function getSegmentColor(answer: QuizAnswer | undefined): string {
  if (!answer) return colors.border;
  return answer.correct ? colors.success : colors.danger;
}

interface ScoreRingProps {
  attempt: QuizAttempt;
  /** Defaults to the size of a list row's icon. */
  diameter?: number;
  /** Centered inside the ring. */
  children?: ReactNode;
}

/** A decorative ring with one segment for each question: correct, missed or unanswered. */
export function ScoreRing({
  attempt: { questions, answers },
  diameter = sizes.iconTile,
  children,
}: ScoreRingProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={diameter} height={diameter} viewBox="-50 -50 100 100" fill="none" strokeWidth={STROKE_WIDTH}>
        {questions.map((_, index) => (
          <Path key={index} d={createSegmentPath(index, questions.length)} stroke={getSegmentColor(answers[index])} />
        ))}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.center]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
});
