import { Canvas } from '@react-three/fiber/native';
import { useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { createStore } from 'zustand';

import { useIsScreenActive } from '@/components/use-is-screen-active';

import { createGlRenderer } from './create-gl-renderer';
import { FrameLoop, type FrameInputs, type FrameLoopProps } from './frame-loop';
import { SceneErrorBoundary } from './scene-error-boundary';
import { useSceneStatus } from './scene-status-store';
import { useSurfaceStart } from './use-surface-start';

interface SceneSurfaceProps extends Pick<FrameLoopProps, 'model' | 'camera'>, FrameInputs {
  /** Covers the surface until it has drawn. */
  loadingView: ReactNode;
  /** Lies over the surface once it has drawn. */
  children: ReactNode;
}

/** The disposable GL surface. It keeps no state that must outlive it, and reports every failure to the status store. */
export function SceneSurface({
  model,
  camera,
  renderState,
  onFrame,
  loadingView,
  children,
}: SceneSurfaceProps): ReactElement {
  const isActive = useIsScreenActive();
  const { reportFailure } = useSceneStatus();
  const { phase, setPhase } = useSurfaceStart(isActive);
  const [inputs] = useState(() => createStore<FrameInputs>(() => ({ renderState, onFrame })));
  useLayoutEffect(() => inputs.setState({ renderState, onFrame }), [inputs, renderState, onFrame]);

  return (
    <SceneErrorBoundary onError={reportFailure}>
      {phase !== 'waiting' && (
        <Canvas
          gl={createGlRenderer}
          frameloop={isActive ? 'demand' : 'never'}
          onCreated={() => setPhase('contextCreated')}
          pointerEvents="none"
          // On iOS, view flattening would reparent the GL view and so destroy its context.
          collapsable={false}
          accessible={phase === 'drawn'}
          role={phase === 'drawn' ? 'img' : undefined}
          aria-label="3D view of the substation"
        >
          <FrameLoop
            model={model}
            camera={camera}
            inputs={inputs}
            onDrawn={() => setPhase('drawn')}
            onError={reportFailure}
          />
        </Canvas>
      )}
      {phase === 'drawn' ? children : loadingView}
    </SceneErrorBoundary>
  );
}
