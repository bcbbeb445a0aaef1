import type { CameraPose } from '@/features/scene/camera/camera-pose';
import { createProjection, projectPoint } from '@/features/scene/camera/projection';
import { NO_INSETS } from '@/features/scene/camera/viewport';
import type { SceneRenderState } from '@/features/scene/scene-render-state';
import type { Vector } from '@/utils/vector';

import { toWorldPoints, type Placement } from '../model/placement';
import { FIGURE_SIZE, type Callout, type Point } from './figure';

/** A point in meters, in the coordinates of the first placement that has the device tag. */
export type DevicePoint = readonly [tag: string, offset: Vector];

/** A view of the model whose leader lines follow the devices when the yard is rearranged. */
export interface AnnotatedRender {
  camera: CameraPose;
  state?: Partial<SceneRenderState>;
  callouts: readonly Callout<DevicePoint>[];
}

export function projectCallouts({ camera, callouts }: AnnotatedRender, placements: readonly Placement[]): Callout[] {
  const projection = createProjection(camera, { width: FIGURE_SIZE, height: FIGURE_SIZE, insets: NO_INSETS });

  function projectTarget([tag, offset]: DevicePoint): Point {
    const placement = placements.find(({ tags }) => Object.values(tags).includes(tag));
    if (!placement) throw new Error(`No placement has the device tag "${tag}"`);
    const { x, y } = projectPoint(projection, toWorldPoints(placement, [offset])[0]);
    return [x, y];
  }

  return callouts.map((callout) => ({ ...callout, target: projectTarget(callout.target) }));
}
