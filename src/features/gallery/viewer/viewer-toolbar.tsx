import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { useGoBack } from '@/components/navigation/use-go-back';
import { Text } from '@/components/text';
import { colors, maxBarFontScale, sizes, spacing } from '@/components/theme';

import { illustrations } from '../illustrations';

interface ViewerToolbarProps {
  activeIndex: number;
  /** A vertical toolbar replaces the header, so it includes the close button. */
  isVertical: boolean;
  isZoomed: boolean;
  isCaptionVisible: boolean;
  onIndexChange: (index: number) => void;
  onToggleZoom: () => void;
  onToggleCaption: () => void;
}

export function ViewerToolbar({
  activeIndex,
  isVertical,
  isZoomed,
  isCaptionVisible,
  onIndexChange,
  onToggleZoom,
  onToggleCaption,
}: ViewerToolbarProps): ReactElement {
  const goBack = useGoBack();
  const groupStyle = [styles.group, !isVertical && styles.row];
  return (
    <View style={[groupStyle, styles.toolbar]}>
      {isVertical && <IconButton icon={X} label="Close" onPress={goBack} />}
      <IconButton icon={isZoomed ? ZoomOut : ZoomIn} label={isZoomed ? 'Zoom out' : 'Zoom in'} onPress={onToggleZoom} />
      <View style={groupStyle}>
        <IconButton
          icon={ChevronLeft}
          label="Previous illustration"
          variant="filled"
          disabled={activeIndex === 0}
          onPress={() => onIndexChange(activeIndex - 1)}
        />
        <Text
          aria-label={`${activeIndex + 1} of ${illustrations.length}`}
          variant="monoCaption"
          color={colors.textSecondary}
          maxFontSizeMultiplier={maxBarFontScale}
          style={styles.counter}
        >
          {activeIndex + 1}/{illustrations.length}
        </Text>
        <IconButton
          icon={ChevronRight}
          label="Next illustration"
          variant="filled"
          disabled={activeIndex === illustrations.length - 1}
          onPress={() => onIndexChange(activeIndex + 1)}
        />
      </View>
      <IconButton
        icon={isCaptionVisible ? Maximize2 : Minimize2}
        label={isCaptionVisible ? 'Hide caption' : 'Show caption'}
        onPress={onToggleCaption}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { justifyContent: 'space-between', paddingVertical: spacing.sm, paddingHorizontal: spacing.md },
  group: { alignItems: 'center', gap: spacing.xs },
  row: { flexDirection: 'row' },
  counter: { minWidth: sizes.largeButton, textAlign: 'center' },
});
