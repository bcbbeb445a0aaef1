import { WebGLRenderer } from 'three';

import { getFramingPose } from '@/features/scene/camera/framing';
import { NO_INSETS } from '@/features/scene/camera/viewport';
import { parseStationModel } from '@/features/scene/model/parse-station-model';
import { createSceneRenderer, type SceneRenderer } from '@/features/scene/rendering/create-scene-renderer';
import { NORMAL_RENDER_STATE } from '@/features/scene/scene-render-state';

import { deserializeView, type RenderStatistics } from './render-view';

// This module runs in the browser page that `renderViews` opens.

type ViewRenderer = (viewJson: string) => RenderStatistics & { pngDataUrl: string };

declare global {
  interface Window {
    createViewRenderer: (modelBase64: string) => Promise<ViewRenderer>;
  }
}

window.createViewRenderer = async (modelBase64) => {
  const response = await fetch(`data:model/gltf-binary;base64,${modelBase64}`);
  const model = await parseStationModel(await response.arrayBuffer());
  const renderer = new WebGLRenderer({ antialias: false });
  renderer.info.autoReset = false;
  const sceneRenderersByOutlineWidth = new Map<number | undefined, SceneRenderer>();

  return (viewJson) => {
    const { width, height, pixelRatio = 1, camera, insets, state, outlineWidth } = deserializeView(viewJson);
    const sceneRenderer =
      sceneRenderersByOutlineWidth.get(outlineWidth) ??
      createSceneRenderer({ renderer, renderOffscreen: renderer.render, model, outlineWidth });
    sceneRenderersByOutlineWidth.set(outlineWidth, sceneRenderer);
    const viewport = { width, height, insets: { ...NO_INSETS, ...insets } };
    const pose = 'tags' in camera ? getFramingPose(model.manifest, camera, viewport) : camera;
    renderer.setDrawingBufferSize(width, height, pixelRatio);
    renderer.info.reset();
    sceneRenderer.setRenderState({ ...NORMAL_RENDER_STATE, ...state });
    sceneRenderer.drawFrame({ pose, viewport, timeMs: 0, isMotionReduced: true });
    const { calls, triangles } = renderer.info.render;
    return { pngDataUrl: renderer.domElement.toDataURL(), pose, drawCallCount: calls, triangleCount: triangles };
  };
};
