import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { useLayoutSize, type Size } from '@/components/use-layout-size';

import { selectDiagramContent } from './diagram-content';
import { createDiagramState } from './diagram-state';
import { DiagramDrawing } from './drawing/diagram-drawing';
import { createDiagramLayout } from './layout/diagram-layout';
import { DIAGRAM_WIDTH, ROWS } from './layout/grid';

/** Between the 230 kV buses and the transformers, so that a short preview shows both. */
const CENTER_Y = (ROWS.highVoltageBus + ROWS.transformer) / 2;

function PreviewDrawing({ width, height }: Size): ReactElement {
  const scale = width / DIAGRAM_WIDTH;
  const state = useMemo(() => createDiagramState(), []);
  const content = useMemo(() => selectDiagramContent(createDiagramLayout('portrait'), state, scale), [state, scale]);
  return (
    <Svg width={width} height={height} viewBox={`0 ${Math.max(CENTER_Y * scale - height / 2, 0)} ${width} ${height}`}>
      <DiagramDrawing content={content} state={state} />
    </Svg>
  );
}

/** A still, full-width band of the diagram that fills its parent. */
export function DiagramPreview(): ReactElement {
  const [{ width, height }, handleLayout] = useLayoutSize();
  return (
    <View onLayout={handleLayout} style={StyleSheet.absoluteFill}>
      {width > 0 && <PreviewDrawing width={width} height={height} />}
    </View>
  );
}
