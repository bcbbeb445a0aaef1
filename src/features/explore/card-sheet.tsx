import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import X from 'lucide-react-native/icons/x';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/icon-button';
import { colors, radii, sizes, spacing } from '@/components/theme';
import { useAndroidBack } from '@/components/use-android-back';
import { useAnnouncement } from '@/components/use-announcement';
import { getComponent } from '@/features/catalog/components';
import { CardHeading } from '@/features/component-card/card-heading';
import { ComponentCard } from '@/features/component-card/component-card';
import type { ScrollComponent } from '@/features/component-card/section-scroller';

import type { SheetLayout } from './explore-layout';
import type { Selection } from './use-selection';

export const SHEET_INDICES = { closed: -1, collapsed: 0, expanded: 1 };

interface CardSheetProps {
  selection: Selection;
  layout: SheetLayout;
  /** Receives the sheet's position, as a fractional value of `SHEET_INDICES`. */
  animatedIndex: SharedValue<number>;
}

function SheetHandle(): ReactElement {
  return <View style={styles.handle} />;
}

export function CardSheet({ selection, layout, animatedIndex }: CardSheetProps): ReactElement | null {
  const { isCardExpanded, setIsCardExpanded, selectDevice, clearSelection } = selection;
  const { collapsedHeight, ...frame } = layout;
  const safeArea = useSafeAreaInsets();
  const sheet = useRef<BottomSheet>(null);
  const snapPoints = useMemo(() => [collapsedHeight, '100%'], [collapsedHeight]);
  const isOpen = selection.device !== undefined;
  const openIndex = isCardExpanded ? SHEET_INDICES.expanded : SHEET_INDICES.collapsed;

  // The card outlasts the selection until the sheet has slid away.
  const [device, setDevice] = useState(selection.device);
  if (isOpen && selection.device !== device) setDevice(selection.device);

  useEffect(() => {
    if (isOpen) sheet.current?.snapToIndex(openIndex);
    else sheet.current?.close();
  }, [isOpen, openIndex]);
  useAndroidBack(isOpen, clearSelection);
  useAnnouncement(selection.device && `${getComponent(selection.device.componentId).name} card`);

  if (!device) return null;

  function handleChange(index: number): void {
    if (index !== SHEET_INDICES.closed) return setIsCardExpanded(index === SHEET_INDICES.expanded);
    clearSelection();
    setDevice(undefined);
  }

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
    <View style={[styles.frame, frame]}>
      <BottomSheet
        ref={sheet}
        index={openIndex}
        snapPoints={snapPoints}
        animatedIndex={animatedIndex}
        onChange={handleChange}
        enableDynamicSizing={false}
        enableOverDrag={false}
        enablePanDownToClose
        // An accessible container would hide the card's contents from VoiceOver.
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel="Component card"
        handleComponent={SheetHandle}
        backgroundComponent={null}
        style={styles.sheet}
      >
        <View style={styles.heading}>
          <CardHeading device={device} onSelectDevice={selectDevice} trailing={buttons} />
        </View>
        <ComponentCard
          device={device}
          onSelectDevice={selectDevice}
          onLocate={() => selectDevice(device.tag)}
          onOpenComponent={(componentId) => selectDevice(getComponent(componentId).tag)}
          scrollComponent={BottomSheetScrollView as ScrollComponent}
          bottomInset={Math.max(safeArea.bottom - frame.bottom, 0)}
        />
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', pointerEvents: 'box-none' },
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
