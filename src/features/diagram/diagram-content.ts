import type { DiagramState } from './diagram-state';
import { getLabelTexts } from './label-texts';
import { isProtectionSymbol, type DiagramLayout, type DiagramSymbol } from './layout/diagram-layout';
import { expandBox, getBoundingBox, getDistanceToBox, type Box, type Point } from './layout/geometry';
import { placeLabels, type DiagramLabel } from './place-labels';

/** The zoom scale from which CTs, relays and their wiring are drawn. */
export const MIN_PROTECTION_SCALE = 1.6;

/** The box of a faulted or highlighted symbol is enlarged by this many diagram units, and drawn as its outline. */
export const OUTLINE_MARGIN = 3;

/** Label text grows with this power of the zoom scale: by a third from 1x to 6x. */
const TEXT_GROWTH_EXPONENT = 0.16;

/** The part of a layout that is drawn at one zoom scale, with its labels. */
export interface DiagramContent extends DiagramLayout {
  labels: DiagramLabel[];
  /** Points per diagram unit. */
  scale: number;
  /** Multiplies the size of label text. */
  fontScale: number;
}

function getObstacles({ width, height, symbols, conductors, wires }: DiagramLayout): Box[] {
  const plane = { left: -Infinity, top: -Infinity, right: Infinity, bottom: Infinity };
  const outsideBoxes = [
    { ...plane, right: 0 },
    { ...plane, bottom: 0 },
    { ...plane, left: width },
    { ...plane, top: height },
  ];
  return [
    ...symbols.map(({ box }) => box),
    ...conductors.map(({ start, end }) => getBoundingBox([start, end])),
    ...wires.flatMap(({ points }) => points.slice(1).map((point, index) => getBoundingBox([points[index], point]))),
    ...outsideBoxes,
  ];
}

/** Labels grow far more slowly than symbols, so more of them fit as `scale` grows. */
export function selectDiagramContent(
  layout: DiagramLayout,
  state: DiagramState,
  scale: number,
  systemFontScale = 1,
): DiagramContent {
  const priorityTags = new Set([...state.faultedTags, ...state.highlightedTags]);
  const fontScale = systemFontScale * Math.max(scale, 1) ** TEXT_GROWTH_EXPONENT;
  const hasProtection = scale >= MIN_PROTECTION_SCALE;
  const visibleLayout = {
    ...layout,
    symbols: layout.symbols
      .filter((symbol) => hasProtection || !isProtectionSymbol(symbol) || priorityTags.has(symbol.tag))
      .map((symbol) =>
        priorityTags.has(symbol.tag) ? { ...symbol, box: expandBox(symbol.box, OUTLINE_MARGIN) } : symbol,
      ),
    wires: hasProtection ? layout.wires : [],
  };

  function getMinLabelScale({ tag, minLabelScale }: DiagramSymbol): number {
    return priorityTags.has(tag) ? -1 : minLabelScale;
  }

  const requests = visibleLayout.symbols
    .filter((symbol) => getMinLabelScale(symbol) <= scale)
    .sort((first, second) => getMinLabelScale(first) - getMinLabelScale(second))
    .map((symbol) => ({ symbol, texts: getLabelTexts(symbol, state, scale) }));
  const labels = placeLabels(requests, getObstacles(visibleLayout), fontScale / scale);
  return { ...visibleLayout, labels, scale, fontScale };
}

/** Returns the symbol whose shape or label is nearest to `point`, if it is within `maxDistance` diagram units. */
export function findNearestSymbol(
  { symbols, labels }: DiagramContent,
  point: Point,
  maxDistance: number,
): DiagramSymbol | undefined {
  let nearestSymbol: DiagramSymbol | undefined;
  let nearestDistance = maxDistance;
  for (const { symbol, box } of [...symbols.map((symbol) => ({ symbol, box: symbol.box })), ...labels]) {
    const distance = getDistanceToBox(point, box);
    if (distance >= nearestDistance) continue;
    nearestSymbol = symbol;
    nearestDistance = distance;
  }
  return nearestSymbol;
}
