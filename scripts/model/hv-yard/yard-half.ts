/** One of the two mirrored halves of the 230 kV yard: a line, a bus section and a transformer. */
export interface YardHalf {
  /** The digit in the tags of its line and transformer. */
  number: 1 | 2;
  busLetter: 'A' | 'B';
  /** The sign of its Z coordinates. */
  side: 1 | -1;
}

export const YARD_HALVES: readonly YardHalf[] = [
  { number: 1, busLetter: 'A', side: 1 },
  { number: 2, busLetter: 'B', side: -1 },
];
