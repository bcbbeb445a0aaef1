import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { colors, radii, sizes, spacing } from '@/components/theme';

import { useLessonMetrics } from './lesson-metrics';

interface StepButtonProps {
  label: 'Back' | 'Next';
  disabled: boolean;
  onPress: () => void;
}

/** Shrinks to its arrow where the label would crowd the primary button. */
export function StepButton(props: StepButtonProps): ReactElement {
  const { hasRoomForLabels } = useLessonMetrics();
  const isBack = props.label === 'Back';
  if (!hasRoomForLabels) {
    return <IconButton {...props} icon={isBack ? ChevronLeft : ChevronRight} style={styles.arrowButton} />;
  }
  const iconProps = isBack ? { icon: ChevronLeft } : { trailingIcon: ChevronRight };
  return <Button {...props} {...iconProps} style={styles.labeledButton} />;
}

const styles = StyleSheet.create({
  arrowButton: {
    width: sizes.largeButton,
    height: 'auto',
    borderRadius: radii.button,
    backgroundColor: colors.surfaceRaised,
  },
  labeledButton: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
});
