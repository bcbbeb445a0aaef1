import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ListChecks from 'lucide-react-native/icons/list-checks';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useBreakpoints } from '@/components/breakpoints';
import { Button } from '@/components/button';
import { ListRow } from '@/components/list-row';
import { hues, spacing } from '@/components/theme';
import { ComponentRow } from '@/features/catalog/component-row';
import { StepButton } from '@/features/lesson/step-button';
import { StepPanel } from '@/features/lesson/step-panel';
import type { StepState } from '@/features/lesson/step-store';
import { joinTags } from '@/features/station/join-tags';

import { StagePicker } from './stage-picker';
import { StageReadings } from './stage-readings';
import type { TourStage } from './tour-schema';
import { tourStages } from './tour-stages';

const ENDING = {
  title: 'From tower to feeder',
  caption:
    'That is the whole path, from 230 kV to the customers. Now see what happens when it fails, or test yourself.',
};

function EndingLinks({ onRestart }: { onRestart: () => void }): ReactElement {
  return (
    <View>
      <ListRow
        title="Fault Simulator"
        subtitle="Watch the protection clear a fault"
        icon={Zap}
        iconColor={hues.pink}
        onPress={() => router.replace('/learn/faults')}
      />
      <ListRow title="Start the tour again" icon={RotateCcw} iconColor={hues.blue} onPress={onRestart} />
    </View>
  );
}

function StageLinks({ componentIds }: Pick<TourStage, 'componentIds'>): ReactElement {
  return (
    <View>
      {componentIds.map((componentId) => (
        <ComponentRow key={componentId} componentId={componentId} style={styles.componentRow} />
      ))}
    </View>
  );
}

interface TourPanelProps extends Pick<StepState, 'stepIndex' | 'goToStep'> {
  /** Undefined at the ending, which follows the last stage. */
  stage: TourStage | undefined;
}

export function TourPanel({ stage, stepIndex, goToStep }: TourPanelProps): ReactElement {
  const { isTablet, isLandscape } = useBreakpoints();
  const hasAside = isTablet && !isLandscape;
  const { title, caption } = stage ?? ENDING;
  const links = stage ? (
    <StageLinks componentIds={stage.componentIds} />
  ) : (
    <EndingLinks onRestart={() => goToStep(0)} />
  );
  const primaryButton = stage
    ? { label: 'Next', trailingIcon: ChevronRight, onPress: () => goToStep(stepIndex + 1) }
    : { label: 'Take the quiz', icon: ListChecks, onPress: () => router.replace('/learn/quiz') };

  return (
    <StepPanel
      stepIndex={Math.min(stepIndex, tourStages.length - 1)}
      stepCount={tourStages.length}
      progressLabel={stage ? `Stage ${stage.order} of ${tourStages.length}` : 'Tour complete'}
      title={title}
      text={joinTags(caption)}
      aside={
        hasAside && (
          <ScrollView key={stepIndex} indicatorStyle="white" contentContainerStyle={styles.aside}>
            {links}
          </ScrollView>
        )
      }
      footer={hasAside && <StagePicker stageIndex={stepIndex} onSelect={goToStep} />}
      controls={
        <>
          <StepButton label="Back" disabled={stepIndex === 0} onPress={() => goToStep(stepIndex - 1)} />
          <Button {...primaryButton} variant="primary" style={styles.primaryButton} />
        </>
      }
    >
      {stage && <StageReadings readings={stage.readings} />}
      {!hasAside && links}
      {!hasAside && <StagePicker hasHeading stageIndex={stepIndex} onSelect={goToStep} />}
    </StepPanel>
  );
}

const styles = StyleSheet.create({
  aside: { paddingVertical: spacing.sm, paddingHorizontal: spacing.screen },
  componentRow: { paddingVertical: spacing.xs },
  primaryButton: { flexGrow: 5, flexBasis: 0 },
});
