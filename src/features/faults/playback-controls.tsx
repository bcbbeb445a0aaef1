import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { sizes, spacing } from '@/components/theme';
import { StepButton } from '@/features/lesson/step-button';
import type { StepState } from '@/features/lesson/step-store';

const PLAY_BUTTON = { label: 'Play', icon: Play, isIconFilled: true };
const PAUSE_BUTTON = { label: 'Pause', icon: Pause, isIconFilled: true };
const REPLAY_BUTTON = { label: 'Replay', icon: RotateCcw };

export function PlaybackControls({ playback, isLastStep }: { playback: StepState; isLastStep: boolean }): ReactElement {
  const { stepIndex, isPlaying, goToPreviousStep, goToNextStep, playNextStep, pausePlayback } = playback;
  const startButton = isLastStep ? REPLAY_BUTTON : PLAY_BUTTON;
  return (
    <>
      <StepButton label="Back" disabled={stepIndex === 0} onPress={goToPreviousStep} />
      <Button
        {...(isPlaying ? PAUSE_BUTTON : startButton)}
        variant="primary"
        onPress={isPlaying ? pausePlayback : playNextStep}
        style={styles.playButton}
      />
      <StepButton label="Next" disabled={isLastStep} onPress={goToNextStep} />
    </>
  );
}

const styles = StyleSheet.create({
  // A fixed basis keeps the buttons in place when the label changes.
  playButton: { flexGrow: 1, flexShrink: 1, flexBasis: sizes.playButtonWidth, paddingHorizontal: spacing.sm },
});
