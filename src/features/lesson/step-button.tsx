import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useBreakpoints } from '@/components/breakpoints';
import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { colors, maxBarFontScale, radii, sizes, spacing } from '@/components/theme';

interface StepButtonProps {
  label: 'Back' | 'Next';
  disabled: boolean;
  onPress: () => void;
}

/** Shrinks to its arrow where the label would crowd the primary button. */
export function StepButton(props: StepButtonProps): ReactElement {
  const { isNarrow } = useBreakpoints();
  const { fontScale } = useWindowDimensions();
  const isBack = props.label === 'Back';
  if (isNarrow || fontScale > maxBarFontScale) {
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
  labeledButton: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
