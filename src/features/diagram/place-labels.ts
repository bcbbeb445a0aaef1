import { monoAdvanceRatio, typography } from '@/components/theme';

import type { DiagramSymbol } from './layout/diagram-layout';
import { expandBox, hasOverlap, type Box, type Point } from './layout/geometry';

const SYMBOL_GAP_POINTS = 4;
const CLEARANCE_POINTS = 1.5;

export interface LabelRequest {
  symbol: DiagramSymbol;
  /** Alternatives from the shortest to the longest, each a list of lines. */
  texts: string[][];
}

export interface DiagramLabel {
  symbol: DiagramSymbol;
  lines: string[];
  box: Box;
  /** The side of the symbol on which the label lies. */
  direction: Point;
}

function getCandidateDirections({ x, y }: Point): Point[] {
  return [
    { x, y },
    { x: -x, y: -y },
    { x: y, y: x },
    { x: -y, y: -x },
  ];
}

/** Returns where a label of `length` starts on one axis: before `min`, around `center` or after `max`. */
function alignLabel(direction: number, length: number, [min, center, max]: number[]): number {
  if (direction === 0) return center - length / 2;
  return direction > 0 ? max : min - length;
}

function createLabel(symbol: DiagramSymbol, lines: string[], direction: Point, unitsPerPoint: number): DiagramLabel {
  const { fontSize, lineHeight } = typography.monoDiagram;
  const width = Math.max(...lines.map((line) => line.length)) * monoAdvanceRatio * fontSize * unitsPerPoint;
  const height = lines.length * lineHeight * unitsPerPoint;
  const anchor = expandBox(symbol.box, SYMBOL_GAP_POINTS * unitsPerPoint);
  const left = alignLabel(direction.x, width, [anchor.left, symbol.position.x, anchor.right]);
  const top = alignLabel(direction.y, height, [anchor.top, symbol.position.y, anchor.bottom]);
  return { symbol, lines, direction, box: { left, top, right: left + width, bottom: top + height } };
}

/**
 * Places at most one label for each tag, clear of `obstacles` and of the other labels, and omits a label that has no
 * room. Earlier requests have priority, and every request tries its shortest text before any tries a longer one.
 * `unitsPerPoint` converts text sizes to diagram units.
 */
export function placeLabels(
  requests: readonly LabelRequest[],
  obstacles: readonly Box[],
  unitsPerPoint: number,
): DiagramLabel[] {
  const labels: DiagramLabel[] = [];

  function findFreeLabel(symbol: DiagramSymbol, lines: string[], directions: Point[]): DiagramLabel | undefined {
    for (const direction of directions) {
      const label = createLabel(symbol, lines, direction, unitsPerPoint);
      const clearedBox = expandBox(label.box, CLEARANCE_POINTS * unitsPerPoint);
      const isObstructed =
        obstacles.some((obstacle) => hasOverlap(clearedBox, obstacle)) ||
        labels.some((other) => other.symbol !== symbol && hasOverlap(clearedBox, other.box));
      if (!isObstructed) return label;
    }
    return undefined;
  }

  const longerTexts: string[][][] = [];
  for (const { symbol, texts } of requests) {
    if (labels.some((label) => label.symbol.tag === symbol.tag)) continue;
    const label = findFreeLabel(symbol, texts[0], getCandidateDirections(symbol.labelDirection));
    if (!label) continue;
    labels.push(label);
    longerTexts.push(texts.slice(1));
  }

  longerTexts.forEach((texts, index) => {
    const { symbol, direction } = labels[index];
    for (const lines of texts) labels[index] = findFreeLabel(symbol, lines, [direction]) ?? labels[index];
  });
  return labels;
}
