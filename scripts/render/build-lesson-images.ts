import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { faultScenarios } from '@/features/faults/fault-scenarios';
import type { FaultScenario } from '@/features/faults/fault-schema';
import { getFaultRenderState } from '@/features/faults/fault-state';
import { NORMAL_FLOW } from '@/features/station/compute-power-flow';

import type { RenderView } from './render-view';
import { renderViews } from './render-views';

const OUTPUT_DIRECTORY = 'assets/lessons';

const TOUR_COVER_VIEW: RenderView = {
  width: 780,
  height: 520,
  pixelRatio: 2,
  camera: { tags: ['T1'] },
  insets: { top: 30, bottom: 70 },
  state: { highlightedTags: ['T1'], flow: NORMAL_FLOW },
  outlineWidth: 0,
};

function createInceptionView(scenario: FaultScenario): RenderView {
  return {
    width: 480,
    height: 270,
    pixelRatio: 2,
    camera: scenario.steps[0].cameraPreset,
    state: getFaultRenderState(scenario, 0),
    outlineWidth: 0,
  };
}

async function buildLessonImages(): Promise<void> {
  const names = ['tour-cover', ...faultScenarios.map(({ id }) => id)];
  const renderedViews = await renderViews([TOUR_COVER_VIEW, ...faultScenarios.map(createInceptionView)]);
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const [index, { png }] of renderedViews.entries()) {
    await sharp(png)
      .webp({ quality: 84, smartSubsample: true })
      .toFile(path.join(OUTPUT_DIRECTORY, `${names[index]}.webp`));
  }
  console.log(`Wrote ${renderedViews.length} pictures to ${OUTPUT_DIRECTORY}`);
}

void buildLessonImages();
