import BottomSheet, { BottomSheetScrollView, useBottomSheetGestureHandlers } from '@gorhom/bottom-sheet';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/icon-button';
import { colors, radii, sizes, spacing } from '@/components/theme';
import { useAndroidBack } from '@/components/use-android-back';
import { getComponent } from '@/features/catalog/components';
import { CardHeading } from '@/features/component-card/card-heading';
import { ComponentCard } from '@/features/component-card/component-card';
import type { ScrollComponent } from '@/features/component-card/section-scroller';

import type { SheetLayout } from './explore-layout';
import type { Selection } from './use-selection';
import { useSheetPosition } from './use-sheet-position';

interface CardSheetProps {
  selection: Selection;
  layout: SheetLayout;
  /** Receives the sheet's position, as a fractional value of `SHEET_INDICES`. */
  animatedIndex: SharedValue<number>;
}

/**
 * Drags the sheet even while the card is scrolled. It is not the library's `handleComponent`, which follows the content
 * in reading order.
 */
function SheetHandle({ children }: { children: ReactNode }): ReactElement {
  const { handleOnStart, handleOnChange, handleOnEnd, handleOnFinalize } =
    useBottomSheetGestureHandlers().handlePanGestureHandler;
  const pan = Gesture.Pan()
    .onStart(handleOnStart)
    .onChange(handleOnChange)
    .onEnd(handleOnEnd)
    .onFinalize(handleOnFinalize);
  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} style={styles.heading}>
        <View style={styles.handle} />
        {children}
      </View>
    </GestureDetector>
  );
}

export function CardSheet({ selection, layout, animatedIndex }: CardSheetProps): ReactElement | null {
  const { isCardExpanded, setIsCardExpanded, selectDevice, clearSelection } = selection;
  const { collapsedRatio, bottom, ...frame } = layout;
  const safeArea = useSafeAreaInsets();
  const isOpen = selection.device !== undefined;

  // The card outlasts the selection until the sheet has slid away.
  const [device, setDevice] = useState(selection.device);
  if (isOpen && selection.device !== device) setDevice(selection.device);

  function handleClose(): void {
    clearSelection();
    setDevice(undefined);
  }

  const positionProps = useSheetPosition({ selection, collapsedRatio, animatedIndex });
  useAndroidBack(isOpen, clearSelection);

  if (!device) return null;

  const buttons = (
    <View style={styles.buttons}>
      <IconButton
        variant="compact"
        icon={isCardExpanded ? ChevronDown : ChevronUp}
        label={isCardExpanded ? 'Collapse card' : 'Expand card'}
        onPress={() => setIsCardExpanded(!isCardExpanded)}
      />
      <IconButton variant="compact" icon={X} label="Close card" onPress={clearSelection} />
    </View>
  );

  return (
    <View collapsable={false} onAccessibilityEscape={clearSelection} style={[styles.frame, frame]}>
      <BottomSheet
        {...positionProps}
        onClose={handleClose}
        animatedIndex={animatedIndex}
        enableDynamicSizing={false}
        enableOverDrag={false}
        enablePanDownToClose
        // An accessible container would hide the card's contents from VoiceOver.
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel="Component card"
        handleComponent={null}
        backgroundComponent={null}
        style={styles.sheet}
      >
        <SheetHandle>
          <CardHeading device={device} onSelectDevice={selectDevice} shouldTakeFocus trailing={buttons} />
        </SheetHandle>
        <ComponentCard
          device={device}
          onSelectDevice={selectDevice}
          onLocate={() => selectDevice(device.tag)}
          onOpenComponent={(componentId) => selectDevice(getComponent(componentId).tag)}
          scrollComponent={BottomSheetScrollView as ScrollComponent}
          bottomInset={Math.max(safeArea.bottom, bottom)}
        />
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  // It continues under the tab bar, so no drag ends at the closed position, which the library would not report.
  frame: { position: 'absolute', bottom: 0, pointerEvents: 'box-none' },
  sheet: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet, backgroundColor: colors.surface },
  handle: {
    alignSelf: 'center',
    width: sizes.sheetHandleWidth,
    height: sizes.progressTrack,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  heading: { paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
  buttons: { flexDirection: 'row', marginRight: -spacing.sm },
});
