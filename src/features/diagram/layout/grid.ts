// Coordinates of the portrait diagram's left half. The right half is its mirror image.

export const DIAGRAM_WIDTH = 400;
export const DIAGRAM_HEIGHT = 664;

export const COLUMNS = {
  serviceTransformer: 22,
  busVoltageTransformer: 39,
  outerRelay: 40,
  middleRelay: 62,
  busLabel: 72,
  innerRelay: 84,
  trunk: 106,
  tap: 126,
  busRelay: 156,
  tie: DIAGRAM_WIDTH / 2,
  outerBranch: 36,
  middleBranch: 90,
  innerBranch: 144,
} as const;

export const ROWS = {
  source: 24,
  remoteBreaker: 50,
  line: 72,
  lineArrester: 86,
  lineVoltageTransformer: 96,
  lineTrap: 113,
  groundingSwitch: 130,
  lineBreaker: 176,
  highVoltageBus: 225,
  transformerBreaker: 274,
  primaryArrester: 299,
  transformer: 330,
  secondaryArrester: 361,
  mainBreaker: 406,
  busTap: 429,
  mediumVoltageBus: 455,
  branchBreaker: 504,
  overheadSection: 554,
  branchLoad: 568,
  recloser: 578,
  loadSwitch: 604,
  feederEnd: 630,
} as const;
