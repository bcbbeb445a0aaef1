import { useEffect, useImperativeHandle, useMemo, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { durationsMs, maxBarFontScale, sizes } from '@/components/theme';
import { DRAG_THRESHOLD_POINTS } from '@/features/scene/camera/create-camera-gesture';
import { getUncoveredRect, type ScreenPoint, type Viewport } from '@/features/scene/camera/viewport';

import { DeviceTargets, PressedMarker } from './device-targets';
import { canLabelHighlights, findNearestSymbol, selectDiagramContent } from './diagram-content';
import { createDiagramState, type DiagramTags } from './diagram-state';
import { DiagramDrawing } from './drawing/diagram-drawing';
import type { DiagramLayout, DiagramSymbol } from './layout/diagram-layout';
import { usePanZoom } from './zoom/use-pan-zoom';
import { getFramingTransform, getTileRect, zoomTransform } from './zoom/view-transform';

export interface DiagramHandle {
  /** Returns to the view that `framedTags` defines. */
  fitView: () => void;
  /** Multiplies the scale by `factor`, around the center of the uncovered area. */
  zoomView: (factor: number) => void;
}

export interface DiagramProps extends DiagramTags {
  /** The devices to zoom to. Defaults to the whole diagram. */
  framedTags?: readonly string[];
  onPressDevice?: (tag: string) => void;
  ref?: Ref<DiagramHandle>;
}

/**
 * react-native-svg rasterizes an `Svg` at its layout size, so a scaled one blurs and a full-size one at 6x would need
 * hundreds of megabytes. This draws a tile slightly larger than the view at the current scale, inside a layer that
 * gestures transform. The tile's own transform cancels the scale that it was drawn at, and changes in the same commit
 * as its content, so a redraw does not move the picture.
 */
export function ZoomableDiagram({
  layout,
  viewport,
  openTags,
  faultedTags,
  failedBreakerTags,
  highlightedTags,
  framedTags,
  onPressDevice,
  ref,
}: DiagramProps & { layout: DiagramLayout; viewport: Viewport }): ReactElement {
  const { width, height } = layout;
  const limits = useMemo(
    () => ({ diagram: { width, height }, frame: getUncoveredRect(viewport) }),
    [width, height, viewport],
  );
  const fontScale = Math.min(useWindowDimensions().fontScale, maxBarFontScale);
  const state = useMemo(
    () => createDiagramState({ openTags, faultedTags, failedBreakerTags, highlightedTags }),
    [openTags, faultedTags, failedBreakerTags, highlightedTags],
  );
  const framing = useMemo(
    () =>
      getFramingTransform(layout, limits.frame, framedTags, (scale) =>
        canLabelHighlights(layout, state, scale, fontScale),
      ),
    [layout, limits, framedTags, state, fontScale],
  );
  const { gesture, animatedStyle, drawnTransform, getTransform, animateTo } = usePanZoom(framing, limits);
  const [pressedSymbol, setPressedSymbol] = useState<DiagramSymbol>();

  const { scale } = drawnTransform;
  const content = useMemo(
    () => selectDiagramContent(layout, state, scale, fontScale),
    [layout, state, scale, fontScale],
  );
  const tile = getTileRect(drawnTransform, layout, viewport);

  useEffect(() => {
    animateTo({ x: framing.x, y: framing.y, scale: framing.scale }, durationsMs.camera);
  }, [animateTo, framing.x, framing.y, framing.scale]);

  useImperativeHandle(ref, () => ({
    fitView: () => animateTo(framing, durationsMs.control),
    zoomView: (factor) => {
      const { frame } = limits;
      const center = { x: frame.x + frame.width / 2, y: frame.y + frame.height / 2 };
      animateTo(zoomTransform(getTransform(), factor, center, limits), durationsMs.control);
    },
  }));

  function findTouchedSymbol(touch: ScreenPoint): DiagramSymbol | undefined {
    const transform = getTransform();
    const point = { x: (touch.x - transform.x) / transform.scale, y: (touch.y - transform.y) / transform.scale };
    return findNearestSymbol(content, point, sizes.touchTarget / 2 / transform.scale);
  }

  const tap = Gesture.Tap()
    .runOnJS(true)
    .enabled(onPressDevice !== undefined)
    .maxDistance(DRAG_THRESHOLD_POINTS)
    .onBegin((touch) => setPressedSymbol(findTouchedSymbol(touch)))
    .onStart((touch) => {
      const symbol = findTouchedSymbol(touch);
      if (symbol) onPressDevice?.(symbol.tag);
    })
    .onFinalize(() => setPressedSymbol(undefined));

  return (
    <GestureDetector gesture={Gesture.Race(gesture, tap)}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Animated.View style={[styles.layer, { width, height }, animatedStyle]}>
          <View
            aria-hidden
            style={[
              styles.layer,
              {
                width: tile.width,
                height: tile.height,
                transform: [{ scale: 1 / scale }, { translateX: tile.x }, { translateY: tile.y }],
              },
            ]}
          >
            <Svg width={tile.width} height={tile.height} viewBox={`${tile.x} ${tile.y} ${tile.width} ${tile.height}`}>
              <DiagramDrawing content={content} state={state} />
            </Svg>
          </View>
          {pressedSymbol && <PressedMarker symbol={pressedSymbol} />}
          <DeviceTargets symbols={layout.symbols} state={state} onPressDevice={onPressDevice} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, top: 0, transformOrigin: 'left top', pointerEvents: 'none' },
});
