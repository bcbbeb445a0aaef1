import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { useBreakpoints } from '@/components/breakpoints';
import { colors, radii } from '@/components/theme';

import { useLessonMetrics } from './lesson-metrics';

interface LessonLayoutProps {
  scene: ReactNode;
  /** Lies below the scene, beside the panel. For landscape tablets, which have the room. */
  dock?: ReactNode;
  panel: ReactNode;
}

/**
 * A scene with a panel below it in portrait and beside it in landscape. Rotation remounts neither. Inside each,
 * `useSafeAreaInsets` returns the margins of that part which are covered.
 */
export function LessonLayout({ scene, dock, panel }: LessonLayoutProps): ReactElement {
  const { isLandscape } = useBreakpoints();
  const { panelSize, panelOverlap, sceneInsets, panelInsets } = useLessonMetrics();
  const panelStyle = isLandscape
    ? { width: panelSize }
    : [styles.bottomPanel, { height: panelSize, marginTop: -panelOverlap }];

  return (
    <View style={[styles.screen, isLandscape && styles.row]}>
      <View style={styles.fill}>
        <SafeAreaInsetsContext value={dock ? { ...sceneInsets, bottom: 0 } : sceneInsets}>
          {scene}
        </SafeAreaInsetsContext>
        {dock && (
          <View style={[styles.dock, { paddingLeft: sceneInsets.left, paddingBottom: sceneInsets.bottom }]}>
            {dock}
          </View>
        )}
      </View>
      <View style={[styles.panel, panelStyle]}>
        <SafeAreaInsetsContext value={panelInsets}>{panel}</SafeAreaInsetsContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  dock: { height: '32%' },
  panel: { backgroundColor: colors.surface },
  bottomPanel: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
});
