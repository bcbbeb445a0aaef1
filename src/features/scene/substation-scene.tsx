import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { NO_INSETS, type ViewportInsets } from './camera/viewport';
import { InteractiveScene, type SceneProps } from './interactive-scene';
import { loadStationModel } from './model/load-station-model';
import type { StationModel } from './model/parse-station-model';
import { SceneLoading } from './scene-loading';
import { useSceneStatus } from './scene-status-store';

interface SubstationSceneProps extends SceneProps {
  /** The margins that the screen covers. The camera frames its subject, and labels stay, inside the rest. */
  insets?: ViewportInsets;
}

/** The 3D station, filling its parent. Render it only while `useSceneStatus().isAvailable`, which a failure clears. */
export function SubstationScene({ insets = NO_INSETS, ...sceneProps }: SubstationSceneProps): ReactElement {
  const isFocused = useIsFocused();
  const { reportFailure } = useSceneStatus();
  const [model, setModel] = useState<StationModel>();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const { top, right, bottom, left } = insets;
  const viewport = useMemo(
    () => ({ width, height, insets: { top, right, bottom, left } }),
    [width, height, top, right, bottom, left],
  );

  useEffect(() => {
    // A link to another screen mounts Explore beneath it, which need not load the model.
    if (isFocused) loadStationModel().then(setModel, reportFailure);
  }, [isFocused, reportFailure]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that the navigator hides reports no size, and must keep its camera.
    if (layout.width > 0 && layout.height > 0) setSize(layout);
  }

  return (
    <View onLayout={handleLayout} style={[StyleSheet.absoluteFill, styles.scene]}>
      {model && width > 0 ? (
        <InteractiveScene model={model} viewport={viewport} {...sceneProps} />
      ) : (
        <SceneLoading insets={insets} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { overflow: 'hidden' },
});
