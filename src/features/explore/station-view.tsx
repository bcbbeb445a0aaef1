import { useMemo, type ReactElement } from 'react';

import type { SceneLabel } from '@/features/scene/labels/scene-label';
import { NORMAL_RENDER_STATE, type SceneRenderState } from '@/features/scene/scene-render-state';
import { SubstationScene, type SubstationSceneProps } from '@/features/scene/substation-scene';
import { NORMAL_FLOW } from '@/features/station/compute-power-flow';

import { getExploreLabels } from './explore-labels';
import type { Selection } from './use-selection';
import { useViewState } from './view-store';

const NO_LABELS: readonly SceneLabel[] = [];

interface StationViewProps extends Pick<SubstationSceneProps, 'insets' | 'labelInsets' | 'scrim'> {
  selection: Selection;
}

/** Draws the station as the view store and `selection` describe it. */
export function StationView({ selection, ...layoutProps }: StationViewProps): ReactElement {
  const { device, framing, selectDevice, clearSelection } = selection;
  const { hiddenComponentIds, xray, energized } = useViewState((state) => state);
  const labels = useMemo(() => getExploreLabels(hiddenComponentIds), [hiddenComponentIds]);
  const renderState = useMemo(
    (): SceneRenderState => ({
      ...NORMAL_RENDER_STATE,
      hiddenComponentIds,
      highlightedTags: device ? [device.tag] : [],
      isXray: xray,
      flow: energized ? NORMAL_FLOW : null,
    }),
    [hiddenComponentIds, device, xray, energized],
  );

  return (
    <SubstationScene
      {...layoutProps}
      renderState={renderState}
      framing={framing}
      labels={device ? NO_LABELS : labels}
      onPressDevice={selectDevice}
      onPressBackground={clearSelection}
    />
  );
}
