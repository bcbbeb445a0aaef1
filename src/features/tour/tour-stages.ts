import stageRecords from './content/stages.json';
import type { TourStage } from './tour-schema';

/** In tour order. */
export const tourStages: readonly TourStage[] = stageRecords;
