import { Canvas } from '@react-three/fiber/native';
import { memo, useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore } from 'zustand';

import { useIsScreenActive } from '@/components/use-is-screen-active';

import { createGlRenderer } from './create-gl-renderer';
import { FrameLoop, type FrameInputs, type FrameLoopProps } from './frame-loop';
import { SceneErrorBoundary } from './scene-error-boundary';
import { useSceneStatus } from './scene-status-store';
import { useSurfaceStart, type StartPhase } from './use-surface-start';

interface SceneCanvasProps extends Omit<FrameLoopProps, 'onDrawn'> {
  isActive: boolean;
  onPhaseChange: (phase: StartPhase) => void;
}

/** Memoized, because each render of the Canvas also renders a copy of every context provider in the app. */
const SceneCanvas = memo(function SceneCanvas({
  isActive,
  onPhaseChange,
  ...loopProps
}: SceneCanvasProps): ReactElement {
  return (
    <Canvas
      gl={createGlRenderer}
      frameloop={isActive ? 'demand' : 'never'}
      onCreated={() => onPhaseChange('contextCreated')}
      pointerEvents="none"
      // On iOS, view flattening would reparent the GL view and so destroy its context.
      collapsable={false}
    >
      <FrameLoop {...loopProps} onDrawn={() => onPhaseChange('drawn')} />
    </Canvas>
  );
});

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
      <View
        collapsable={false}
        accessible={phase === 'drawn'}
        role={phase === 'drawn' ? 'img' : undefined}
        aria-label="3D view of the substation"
        style={StyleSheet.absoluteFill}
      >
        {phase !== 'waiting' && (
          <SceneCanvas
            model={model}
            camera={camera}
            inputs={inputs}
            isActive={isActive}
            onPhaseChange={setPhase}
            onError={reportFailure}
          />
        )}
      </View>
      {phase === 'drawn' ? children : loadingView}
    </SceneErrorBoundary>
  );
}
