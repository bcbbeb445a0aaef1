import { normallyOpenTags } from '@/features/station/devices';

import { getDeviceStatus, isOutlined, type DiagramState } from './diagram-state';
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
    ...conductors.map(({ box }) => box),
    ...wires.flatMap(({ points }) => points.slice(1).map((point, index) => getBoundingBox([points[index], point]))),
    ...outsideBoxes,
  ];
}

/** Returns the symbols to label, by priority: outlined ones, abnormally open ones, and those that `scale` shows. */
function getLabelTiers(symbols: readonly DiagramSymbol[], state: DiagramState, scale: number): DiagramSymbol[][] {
  const outlinedSymbols: DiagramSymbol[] = [];
  const openSymbols: DiagramSymbol[] = [];
  const otherSymbols: DiagramSymbol[] = [];
  for (const symbol of symbols) {
    const { tag, minLabelScale } = symbol;
    if (isOutlined(tag, state)) outlinedSymbols.push(symbol);
    else if (state.openTags.includes(tag) && !normallyOpenTags.includes(tag)) openSymbols.push(symbol);
    else if (minLabelScale <= scale) otherSymbols.push(symbol);
  }
  return [outlinedSymbols, openSymbols, otherSymbols].map((tier) =>
    tier.sort((first, second) => first.minLabelScale - second.minLabelScale),
  );
}

function selectVisibleLayout(layout: DiagramLayout, state: DiagramState, scale: number): DiagramLayout {
  const hasProtection = scale >= MIN_PROTECTION_SCALE;
  const symbols = layout.symbols.flatMap((symbol) => {
    if (isOutlined(symbol.tag, state)) return { ...symbol, box: expandBox(symbol.box, OUTLINE_MARGIN) };
    return hasProtection || !isProtectionSymbol(symbol) ? symbol : [];
  });
  return { ...layout, symbols, wires: hasProtection ? layout.wires : [] };
}

/** Labels grow far more slowly than symbols, so more of them fit as `scale` grows. `tierCount` limits the labels. */
export function selectDiagramContent(
  layout: DiagramLayout,
  state: DiagramState,
  scale: number,
  systemFontScale = 1,
  tierCount = Infinity,
): DiagramContent {
  const fontScale = systemFontScale * Math.max(scale, 1) ** TEXT_GROWTH_EXPONENT;
  const visibleLayout = selectVisibleLayout(layout, state, scale);
  const requestTiers = getLabelTiers(visibleLayout.symbols, state, scale)
    .slice(0, tierCount)
    .map((symbols) => symbols.map((symbol) => ({ symbol, texts: getLabelTexts(symbol, state, scale) })));
  const labels = placeLabels(requestTiers, getObstacles(visibleLayout), fontScale / scale);
  return { ...visibleLayout, labels, scale, fontScale };
}

/** Whether `scale` leaves room for the tag of each highlighted symbol, and for "open" under an open one. */
export function canLabelHighlights(
  layout: DiagramLayout,
  state: DiagramState,
  scale: number,
  systemFontScale = 1,
): boolean {
  const { symbols, labels } = selectDiagramContent(layout, state, scale, systemFontScale, 1);
  return symbols
    .filter(({ tag }) => state.highlightedTags.includes(tag))
    .every(({ tag }) => {
      const requiredLine = getDeviceStatus(tag, state) === 'open' ? 'open' : tag;
      return labels.some(({ symbol, lines }) => symbol.tag === tag && lines.includes(requiredLine));
    });
}

/** Returns the symbol whose shape or label is nearest to `point`, and within `margin` diagram units on both axes. */
export function findNearestSymbol(
  { symbols, labels }: DiagramContent,
  point: Point,
  margin: number,
): DiagramSymbol | undefined {
  let nearestSymbol: DiagramSymbol | undefined;
  let nearestDistance = Infinity;
  for (const { symbol, box } of [...symbols.map((symbol) => ({ symbol, box: symbol.box })), ...labels]) {
    const distance = getDistanceToBox(point, box);
    if (distance >= nearestDistance || getDistanceToBox(point, expandBox(box, margin)) > 0) continue;
    nearestSymbol = symbol;
    nearestDistance = distance;
  }
  return nearestSymbol;
}
