import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { useLayoutSize, type Size } from '@/components/use-layout-size';

import { selectDiagramContent } from './diagram-content';
import { createDiagramState } from './diagram-state';
import { DiagramDrawing } from './drawing/diagram-drawing';
import { createDiagramLayout } from './layout/diagram-layout';

function PreviewDrawing({ width, height }: Size): ReactElement {
  const layout = useMemo(() => createDiagramLayout('landscape'), []);
  const state = useMemo(() => createDiagramState(), []);
  const scale = Math.max(width / layout.width, height / layout.height);
  const content = useMemo(() => selectDiagramContent(layout, state, scale), [layout, state, scale]);
  return (
    <Svg width={width} height={height} viewBox={`${(layout.width * scale - width) / 2} 0 ${width} ${height}`}>
      <DiagramDrawing content={content} state={state} />
    </Svg>
  );
}

/** A still diagram that covers its parent, cropped at the bottom or at both sides. */
export function DiagramPreview(): ReactElement {
  const [{ width, height }, handleLayout] = useLayoutSize();
  return (
    <View onLayout={handleLayout} style={StyleSheet.absoluteFill}>
      {width > 0 && <PreviewDrawing width={width} height={height} />}
    </View>
  );
}
