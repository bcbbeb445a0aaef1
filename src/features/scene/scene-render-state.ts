import type { PowerFlow } from '@/features/station/compute-power-flow';
import { normallyOpenTags } from '@/features/station/devices';

/** Everything that a screen can change about the drawn station, apart from the camera. */
export interface SceneRenderState {
  hiddenComponentIds: readonly string[];
  /** Outlined, while the surroundings dim and whatever encloses them turns translucent. */
  highlightedTags: readonly string[];
  /** Drawn red. While `flow` energizes one, its conductors glow red and it shows an arc. */
  faultedTags: readonly string[];
  /** The complete set of open devices: blades swing open, and breakers take the open color while `flow` is set. */
  openTags: readonly string[];
  isXray: boolean;
  /** The flow to animate, or null for none. */
  flow: PowerFlow | null;
}

export const NORMAL_RENDER_STATE: SceneRenderState = {
  hiddenComponentIds: [],
  highlightedTags: [],
  faultedTags: [],
  openTags: normallyOpenTags,
  isXray: false,
  flow: null,
};
