import { useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBreakpoints } from '@/components/breakpoints';
import { useRetainedState } from '@/components/navigation/suspended-stack';
import { NotFoundScreen } from '@/components/not-found-screen';
import { ScreenFrame } from '@/components/screen-frame';
import { ScreenHeader } from '@/components/screen-header';
import { colors, sizes } from '@/components/theme';
import { useAnnouncement } from '@/components/use-announcement';

import { illustrations } from '../illustrations';
import { CaptionPanel } from './caption-panel';
import { PanButtons } from './pan-buttons';
import type { PictureControls } from './picture-page';
import { PicturePager } from './picture-pager';
import { ViewerToolbar } from './viewer-toolbar';

/** In portrait, the picture takes the full width up to this fraction of the height. Larger text lowers the limit. */
const MAX_PICTURE_HEIGHT_FRACTION = 0.62;

function Viewer({ initialIndex }: { initialIndex: number }): ReactElement {
  const { isLandscape, isShort } = useBreakpoints();
  const { width, height, fontScale } = useWindowDimensions();
  const paddingBottom = useSafeAreaInsets().bottom;
  const pictureRef = useRef<PictureControls>(null);
  const [activeIndex, setActiveIndex] = useRetainedState('activeIndex', initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const [hasPanButtons, setHasPanButtons] = useState(false);
  const [isCaptionVisible, setIsCaptionVisible] = useState(true);
  const illustration = illustrations[activeIndex];
  const isToolbarVertical = isLandscape && isShort;
  const minHeight = isLandscape ? 0 : Math.min(width, (height * MAX_PICTURE_HEIGHT_FRACTION) / fontScale);

  useAnnouncement(illustration.title);

  function toggleZoom(): void {
    pictureRef.current?.setZoomed(!isZoomed);
    setHasPanButtons(!isZoomed);
  }

  return (
    <ScreenFrame>
      {!isToolbarVertical && <ScreenHeader title={illustration.title} leadingButton="close" />}
      <View style={[styles.fill, isToolbarVertical && styles.reversedRow, { paddingBottom }]}>
        <View style={[styles.fill, isLandscape && styles.row]}>
          <View style={[styles.picture, { minHeight }]}>
            <PicturePager
              ref={pictureRef}
              activeIndex={activeIndex}
              isZoomed={isZoomed}
              onIndexChange={setActiveIndex}
              onZoomChange={setIsZoomed}
            />
            {isZoomed && hasPanButtons && (
              <PanButtons onPan={(direction) => pictureRef.current?.panPicture(direction)} />
            )}
          </View>
          {isCaptionVisible && (
            <View style={[styles.caption, isLandscape ? styles.sideCaption : styles.bottomCaption]}>
              <CaptionPanel key={illustration.id} illustration={illustration} hasTitle={isToolbarVertical} />
            </View>
          )}
        </View>
        <ViewerToolbar
          activeIndex={activeIndex}
          isVertical={isToolbarVertical}
          isZoomed={isZoomed}
          isCaptionVisible={isCaptionVisible}
          onIndexChange={setActiveIndex}
          onToggleZoom={toggleZoom}
          onToggleCaption={() => setIsCaptionVisible(!isCaptionVisible)}
        />
      </View>
    </ScreenFrame>
  );
}

export function ViewerScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const index = illustrations.findIndex((illustration) => illustration.id === id);
  return index < 0 ? <NotFoundScreen subject="Illustration" /> : <Viewer key={id} initialIndex={index} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  reversedRow: { flexDirection: 'row-reverse' },
  picture: { flex: 4 },
  caption: { flex: 3 },
  sideCaption: { maxWidth: sizes.sidePanelWidth },
  bottomCaption: { borderTopWidth: sizes.border, borderBottomWidth: sizes.border, borderColor: colors.divider },
});
