import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useBreakpoints } from '@/components/breakpoints';
import { IconButton } from '@/components/icon-button';
import { ScrollContent } from '@/components/scroll-content';
import { TabScreen } from '@/components/tab-screen';
import { sizes, spacing } from '@/components/theme';
import { DiagramPreview } from '@/features/diagram/diagram-preview';
import { illustrations } from '@/features/gallery/illustrations';
import { HIGH_VOLTAGE_KV, MEDIUM_VOLTAGE_KV, onSiteDevices, STATION_NAME } from '@/features/station/devices';

import { LibraryTile } from './library-tile';
import { DeviceNumbersPreview, GalleryPreview, SchedulePreview } from './previews';

export function LibraryScreen(): ReactElement {
  const { isLandscape, isShort } = useBreakpoints();
  const minWidth = sizes.minTileWidth * useWindowDimensions().fontScale;
  // One row on a short screen, two rows of two on a tablet in landscape, and otherwise three rows.
  const pictureTileStyle = [
    isShort ? styles.shortTile : isLandscape ? styles.landscapePictureTile : styles.pictureTile,
    { minWidth },
  ];
  const listTileStyle = [isShort ? styles.shortTile : styles.listTile, { minWidth }];

  return (
    <TabScreen
      tab="library"
      title="Library"
      action={<IconButton icon={Search} label="Search" variant="filled" onPress={() => router.navigate('/search')} />}
    >
      <ScrollContent isWide>
        <View style={styles.grid}>
          <LibraryTile
            title="Single-line diagram"
            summary={`${STATION_NAME}, ${HIGH_VOLTAGE_KV}/${MEDIUM_VOLTAGE_KV} kV`}
            href="/library/diagram"
            preview={<DiagramPreview />}
            style={[pictureTileStyle, isShort && styles.shortDiagramTile]}
          />
          <LibraryTile
            title="Equipment schedule"
            summary={`${onSiteDevices.length} devices`}
            href="/library/schedule"
            preview={<SchedulePreview />}
            style={listTileStyle}
          />
          <LibraryTile
            title="C37.2 quick reference"
            summary="With grounding"
            href="/library/device-numbers"
            preview={<DeviceNumbersPreview />}
            style={listTileStyle}
          />
          <LibraryTile
            title="Gallery"
            summary={`${illustrations.length} labeled views and cutaways`}
            href="/library/gallery"
            preview={<GalleryPreview />}
            style={pictureTileStyle}
          />
        </View>
      </ScrollContent>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1, flexDirection: 'row', flexWrap: 'wrap', alignContent: 'stretch', gap: spacing.md },
  pictureTile: { flexBasis: '100%' },
  landscapePictureTile: { flexBasis: '55%' },
  listTile: { flexBasis: '35%' },
  shortTile: { flexBasis: '20%' },
  shortDiagramTile: { flexBasis: '24%' },
});
