import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { components } from '@/features/catalog/components';
import { MIN_FRAMED_RADIUS } from '@/features/scene/camera/fit-pose';
import { parseStationModel } from '@/features/scene/model/parse-station-model';
import type { SceneManifest } from '@/features/scene/scene-manifest';
import type { PowerFlow } from '@/features/station/compute-power-flow';
import { getDevice } from '@/features/station/devices';
import { getDistance } from '@/utils/vector';

import { MODEL_PATH } from '../model/model-path';
import type { RenderView } from './render-view';
import { renderViews } from './render-views';

const OUTPUT_DIRECTORY = 'assets/thumbnails';
const WIDTH = 720;
const HEIGHT = 480;
/** Lists crop a thumbnail to its central square, which a wide subject exceeds only slightly. */
const SUBJECT_WIDTH = 560;

/** Bare wires are too thin to identify a thumbnail, so a line glows. */
function getLineGlow(tag: string): PowerFlow | null {
  if (getDevice(tag).role !== 'line') return null;
  return { energizedTags: new Set([tag]), loadCarryingTags: new Set(), directionByConnectionId: new Map() };
}

function createThumbnailView(manifest: SceneManifest, tag: string): RenderView {
  const { min, max } = manifest.devicesByTag[tag].focusBounds;
  // A located view keeps some surroundings around a small device, for which a thumbnail has no room.
  const zoom = Math.max((2 * MIN_FRAMED_RADIUS) / getDistance(min, max), 1);
  const sideInset = (WIDTH - zoom * SUBJECT_WIDTH) / 2;
  const endInset = (HEIGHT - zoom * HEIGHT) / 2;
  return {
    width: WIDTH,
    height: HEIGHT,
    pixelRatio: 2,
    camera: { tags: [tag] },
    insets: { left: sideInset, right: sideInset, top: endInset, bottom: endInset },
    state: { highlightedTags: [tag], flow: getLineGlow(tag) },
    outlineWidth: 0,
  };
}

async function buildThumbnails(): Promise<void> {
  const { manifest } = await parseStationModel(new Uint8Array(await readFile(MODEL_PATH)).buffer);
  const renderedViews = await renderViews(components.map(({ tag }) => createThumbnailView(manifest, tag)));
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const [index, { png }] of renderedViews.entries()) {
    await sharp(png)
      .resize(WIDTH, HEIGHT)
      .webp({ quality: 86, smartSubsample: true })
      .toFile(path.join(OUTPUT_DIRECTORY, `${components[index].id}.webp`));
  }
  console.log(`Wrote ${renderedViews.length} thumbnails to ${OUTPUT_DIRECTORY}`);
}

void buildThumbnails();
