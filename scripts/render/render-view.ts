import type { CameraPose } from '@/features/scene/camera/camera-pose';
import type { Framing } from '@/features/scene/camera/framing';
import type { ViewportInsets } from '@/features/scene/camera/viewport';
import type { SceneRenderState } from '@/features/scene/scene-render-state';

/** One picture of the station. */
export interface RenderView {
  /** In points. The picture has `pixelRatio` pixels per point. */
  width: number;
  height: number;
  /** Defaults to 1. The renderer shades at most 2 pixels per point. */
  pixelRatio?: number;
  camera: Framing | CameraPose;
  /** Margins that a framing keeps clear. Negative values crop into the subject. */
  insets?: Partial<ViewportInsets>;
  /** Overrides fields of `NORMAL_RENDER_STATE`. */
  state?: Partial<SceneRenderState>;
  /** 0 dims the surroundings of highlighted devices without outlining them. */
  outlineWidth?: number;
}

export interface RenderStatistics {
  /** The pose drawn, for projecting callouts onto the picture. */
  pose: CameraPose;
  drawCallCount: number;
  triangleCount: number;
}

/** Serializes a view for the browser page, including the sets and map of its `PowerFlow`. */
export function serializeView(view: RenderView): string {
  return JSON.stringify(view, (_, value) => {
    if (value instanceof Set) return { setValues: [...value] };
    return value instanceof Map ? { mapEntries: [...value] } : value;
  });
}

export function deserializeView(json: string): RenderView {
  return JSON.parse(json, (_, value) => {
    if (value?.setValues) return new Set(value.setValues);
    return value?.mapEntries ? new Map(value.mapEntries) : value;
  });
}
