import { memo, type ReactElement } from 'react';
import { G, Rect } from 'react-native-svg';

import { colors, opacities } from '@/components/theme';

import { OUTLINE_MARGIN, type DiagramContent } from '../diagram-content';
import { getDeviceStatus, isOutlined, type DiagramState } from '../diagram-state';
import { isProtectionSymbol, type DiagramSymbol } from '../layout/diagram-layout';
import { getBoxSize } from '../layout/geometry';
import { ConductorPaths, WirePaths } from './circuit-paths';
import { LabelText, SymbolCaption } from './diagram-text';
import { SymbolPaths } from './symbol-paths';

/** In diagram units, at scale 1. */
const PRIMARY_STROKE_WIDTH = 1.4;
const SECONDARY_STROKE_RATIO = 0.55;

function SymbolOutline({ symbol, color }: { symbol: DiagramSymbol; color: string }): ReactElement {
  const { box } = symbol;
  return (
    <Rect
      x={box.left}
      y={box.top}
      {...getBoxSize(box)}
      rx={OUTLINE_MARGIN}
      stroke={color}
      fill={color}
      fillOpacity={opacities.tint}
    />
  );
}

interface DiagramDrawingProps {
  content: DiagramContent;
  state: DiagramState;
}

/** The diagram as children of an `Svg` whose user unit is one point. */
export const DiagramDrawing = memo(function DiagramDrawing({ content, state }: DiagramDrawingProps): ReactElement {
  const { symbols, conductors, wires, labels, scale, fontScale } = content;
  // Lines thicken more slowly than symbols grow, so that detail separates with zoom.
  const strokeWidth = PRIMARY_STROKE_WIDTH / Math.sqrt(scale);

  function renderOutline(symbol: DiagramSymbol): ReactElement {
    const isFaulted = state.faultedTags.includes(symbol.tag);
    return <SymbolOutline key={symbol.id} symbol={symbol} color={isFaulted ? colors.fault : colors.selection} />;
  }

  return (
    <G>
      <G transform={`scale(${scale})`} strokeWidth={strokeWidth} strokeLinejoin="round">
        <G strokeWidth={strokeWidth * SECONDARY_STROKE_RATIO}>
          {symbols.filter(({ tag }) => isOutlined(tag, state)).map(renderOutline)}
          <WirePaths wires={wires} />
          <SymbolPaths symbols={symbols.filter(isProtectionSymbol)} state={state} />
        </G>
        <ConductorPaths conductors={conductors} state={state} />
        <G strokeLinecap="round">
          <SymbolPaths symbols={symbols.filter((symbol) => !isProtectionSymbol(symbol))} state={state} />
        </G>
      </G>
      {symbols
        .filter(({ captionLines }) => captionLines)
        .map((symbol) => (
          <SymbolCaption key={symbol.id} symbol={symbol} status={getDeviceStatus(symbol.tag, state)} scale={scale} />
        ))}
      {labels.map((label) => (
        <LabelText
          key={label.symbol.tag}
          label={label}
          status={getDeviceStatus(label.symbol.tag, state)}
          scale={scale}
          fontScale={fontScale}
        />
      ))}
    </G>
  );
});
