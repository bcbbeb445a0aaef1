/** Side of a figure's square coordinate system. One unit is about one point on a phone. */
export const FIGURE_SIZE = 400;

export type Point = readonly [x: number, y: number];

/** A part's label and its leader line. */
export interface Callout<Target = Point> {
  /** The `label` of a part in illustrations.json, in which a newline may replace a space. */
  label: string;
  /** Where the leader line meets the label. */
  position: Point;
  /** The side of `position` on which the label lies. */
  side: 'top' | 'right' | 'bottom' | 'left';
  target: Target;
}

export interface Figure {
  /** SVG elements. */
  artwork: string;
  callouts: readonly Callout[];
}
