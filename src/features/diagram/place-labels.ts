import { monoAdvanceRatio, typography } from '@/components/theme';

import type { DiagramSymbol } from './layout/diagram-layout';
import { DOWN, expandBox, UP, type Box, type Point } from './layout/geometry';

const SYMBOL_GAP_POINTS = 4;
const CLEARANCE_POINTS = 1.5;
/** How far a label above or below its symbol moves sideways when no centered position has room. */
const SHIFT_POINTS = 4;

export interface LabelRequest {
  symbol: DiagramSymbol;
  /** Alternatives from the shortest to the longest, each a list of lines. */
  texts: string[][];
}

interface LabelAlignment {
  /** The side of the symbol on which the label lies. */
  direction: Point;
  /** To the right of the centered position. */
  shiftPoints: number;
}

export interface DiagramLabel extends LabelAlignment {
  symbol: DiagramSymbol;
  lines: string[];
  box: Box;
}

const SHIFTED_ALIGNMENTS = [UP, DOWN].flatMap((direction) =>
  [-SHIFT_POINTS, SHIFT_POINTS].map((shiftPoints) => ({ direction, shiftPoints })),
);

function getCandidateAlignments({ x, y }: Point): LabelAlignment[] {
  const directions = [
    { x, y },
    { x: -x, y: -y },
    { x: y, y: x },
    { x: -y, y: -x },
  ];
  return [...directions.map((direction) => ({ direction, shiftPoints: 0 })), ...SHIFTED_ALIGNMENTS];
}

/** Returns where a label of `length` starts on one axis: before `min`, around `center` or after `max`. */
function alignLabel(direction: number, length: number, [min, center, max]: number[]): number {
  if (direction === 0) return center - length / 2;
  return direction > 0 ? max : min - length;
}

function createLabel(
  symbol: DiagramSymbol,
  lines: string[],
  { direction, shiftPoints }: LabelAlignment,
  unitsPerPoint: number,
): DiagramLabel {
  const { fontSize, lineHeight } = typography.monoDiagram;
  const width = Math.max(...lines.map((line) => line.length)) * monoAdvanceRatio * fontSize * unitsPerPoint;
  const height = lines.length * lineHeight * unitsPerPoint;
  const anchor = expandBox(symbol.box, SYMBOL_GAP_POINTS * unitsPerPoint);
  const left =
    alignLabel(direction.x, width, [anchor.left, symbol.position.x, anchor.right]) + shiftPoints * unitsPerPoint;
  const top = alignLabel(direction.y, height, [anchor.top, symbol.position.y, anchor.bottom]);
  return { symbol, lines, direction, shiftPoints, box: { left, top, right: left + width, bottom: top + height } };
}

/** One layout makes about 15,000 comparisons. Without a JIT, a call of `hasOverlap` for each would dominate its time. */
function isObstructed({ left, top, right, bottom }: Box, boxes: readonly Box[], ignoredBox?: Box): boolean {
  for (let index = 0; index < boxes.length; index++) {
    const box = boxes[index];
    if (top < box.bottom && box.top < bottom && left < box.right && box.left < right && box !== ignoredBox) return true;
  }
  return false;
}

/**
 * Places at most one label for each tag, clear of `obstacles` and of the other labels, and omits a label that has no
 * room. Earlier requests have priority. Within a tier, every request tries its shortest text before any tries a longer
 * one. `unitsPerPoint` converts text sizes to diagram units.
 */
export function placeLabels(
  requestTiers: readonly (readonly LabelRequest[])[],
  obstacles: readonly Box[],
  unitsPerPoint: number,
): DiagramLabel[] {
  const labelsByTag = new Map<string, DiagramLabel>();
  const occupiedBoxes = [...obstacles];

  /** Adds or replaces the symbol's label, with the first of `alignments` that has room. */
  function placeLabel(symbol: DiagramSymbol, lines: string[], alignments: LabelAlignment[]): void {
    const previousBox = labelsByTag.get(symbol.tag)?.box;
    for (const alignment of alignments) {
      const label = createLabel(symbol, lines, alignment, unitsPerPoint);
      if (isObstructed(expandBox(label.box, CLEARANCE_POINTS * unitsPerPoint), occupiedBoxes, previousBox)) continue;
      if (previousBox) occupiedBoxes.splice(occupiedBoxes.indexOf(previousBox), 1);
      occupiedBoxes.push(label.box);
      labelsByTag.set(symbol.tag, label);
      return;
    }
  }

  for (const requests of requestTiers) {
    for (const { symbol, texts } of requests) {
      if (!labelsByTag.has(symbol.tag)) placeLabel(symbol, texts[0], getCandidateAlignments(symbol.labelDirection));
    }
    for (const { symbol, texts } of requests) {
      const label = labelsByTag.get(symbol.tag);
      if (label?.symbol !== symbol) continue;
      for (const lines of texts.slice(1)) placeLabel(symbol, lines, [label]);
    }
  }
  return [...labelsByTag.values()];
}
