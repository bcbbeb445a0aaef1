import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useViewport } from './camera/use-viewport';
import { NO_INSETS, type ViewportInsets } from './camera/viewport';
import { InteractiveScene, type SceneProps } from './interactive-scene';
import { loadStationModel } from './model/load-station-model';
import type { StationModel } from './model/parse-station-model';
import { SceneLoading } from './scene-loading';
import { useSceneStatus } from './scene-status-store';

export interface SubstationSceneProps extends SceneProps {
  /** The margins that the screen covers. The camera frames its subject, and labels stay, inside the rest. */
  insets?: ViewportInsets;
}

/** The 3D station, filling its parent. Render it only while `useSceneStatus().isAvailable`, which a failure clears. */
export function SubstationScene({ insets = NO_INSETS, ...sceneProps }: SubstationSceneProps): ReactElement {
  const { reportFailure } = useSceneStatus();
  const [model, setModel] = useState<StationModel>();
  const [viewport, handleLayout] = useViewport(insets);

  useEffect(() => {
    loadStationModel().then(setModel, reportFailure);
  }, [reportFailure]);

  return (
    <View onLayout={handleLayout} style={[StyleSheet.absoluteFill, styles.scene]}>
      {model && viewport.width > 0 ? (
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
