import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { components } from '@/features/catalog/components';
import { OVERVIEW_FRAMING } from '@/features/scene/camera/framing';
import type { SceneRenderState } from '@/features/scene/scene-render-state';
import { computePowerFlow } from '@/features/station/compute-power-flow';
import { getDevice, normallyOpenTags } from '@/features/station/devices';

import { renderContactSheets } from '../contact-sheet';
import { createStation } from '../model/create-station';
import { createGlb } from '../model/pipeline/create-glb';
import { getTriangleUsage, isOverBudget } from '../model/pipeline/triangle-usage';
import type { RenderView } from './render-view';
import { renderViews } from './render-views';

const PREVIEW_MODEL_PATH = 'artifacts/preview.glb';
const USAGE = `Usage: npm run render:model -- [VIEW...] [OPTION...]

Views (default: overview)
  overview            The whole station
  components          The located view of every component
  T1                  The located view of a device; T1+T2 frames several
  T1@120,25           The same from an azimuth and elevation
  @24,4,12,47,14,22   Target x, y, z, azimuth, elevation and distance

Options
  --size 640x480      Size of each view in points
  --pixel-ratio 1     Pixels per point
  --xray, --flow      X-Ray and Energize
  --open TAG,TAG      Devices to open besides the normally open ones
  --fault TAG,TAG     Faulted devices
  --hide ID,ID        Components to hide
  --outline           Outline located devices, as the app does
  --plain             Do not highlight located devices
  --final             Bake at full quality instead of a draft
  --model PATH        Draw an existing glb instead of building ${PREVIEW_MODEL_PATH}
  --counts            Print the triangle counts of each prototype
  --output PATH       The PNG to write. Default: artifacts/preview.png`;

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    size: { type: 'string', default: '640x480' },
    'pixel-ratio': { type: 'string', default: '1' },
    xray: { type: 'boolean', default: false },
    flow: { type: 'boolean' },
    open: { type: 'string' },
    fault: { type: 'string' },
    hide: { type: 'string' },
    outline: { type: 'boolean' },
    plain: { type: 'boolean' },
    final: { type: 'boolean' },
    model: { type: 'string' },
    counts: { type: 'boolean' },
    output: { type: 'string', default: 'artifacts/preview.png' },
    help: { type: 'boolean' },
  },
});

function parseNumbers(text: string, expectedCount: number): number[] {
  const numbers = text.split(/[,x]/).map(Number);
  if (numbers.length !== expectedCount || numbers.some(Number.isNaN)) {
    throw new Error(`Expected ${expectedCount} numbers in "${text}"`);
  }
  return numbers;
}

function parseTags(text: string | undefined): string[] {
  return text?.split(/[,+]/).map((tag) => getDevice(tag).tag) ?? [];
}

function parseCamera(viewName: string): RenderView['camera'] {
  if (viewName === 'overview') return OVERVIEW_FRAMING;
  const [tagList, numberList] = viewName.split('@');
  if (numberList === undefined) return { tags: parseTags(tagList) };
  if (tagList) {
    const [azimuthDeg, elevationDeg] = parseNumbers(numberList, 2);
    return { tags: parseTags(tagList), direction: { azimuthDeg, elevationDeg } };
  }
  const [x, y, z, azimuthDeg, elevationDeg, distance] = parseNumbers(numberList, 6);
  return { target: [x, y, z], azimuthDeg, elevationDeg, distance };
}

function createView(viewName: string): RenderView {
  const [width, height] = parseNumbers(options.size, 2);
  const [pixelRatio] = parseNumbers(options['pixel-ratio'], 1);
  const camera = parseCamera(viewName);
  const openTags = [...normallyOpenTags, ...parseTags(options.open)];
  const state: SceneRenderState = {
    hiddenComponentIds: options.hide?.split(',') ?? [],
    highlightedTags: 'tags' in camera && !options.plain ? camera.tags : [],
    faultedTags: parseTags(options.fault),
    openTags,
    isXray: options.xray,
    flow: options.flow || options.fault ? computePowerFlow(openTags) : null,
  };
  return { width, height, pixelRatio, camera, state, outlineWidth: options.outline ? undefined : 0 };
}

function printTriangleUsage(): void {
  const usages = getTriangleUsage(createStation());
  for (const usage of options.counts ? usages : usages.filter(isOverBudget)) {
    const { prototype, placementCount, coarse, detailed } = usage;
    const budget = prototype.triangleBudget;
    const counts = `coarse ${coarse}/${budget.coarse}, detailed ${detailed}/${budget.detailed}`;
    console.log(`${prototype.name} x${placementCount}: ${counts}${isOverBudget(usage) ? ' OVER BUDGET' : ''}`);
  }
  const coarseTotal = usages.reduce((sum, { coarse, placementCount }) => sum + coarse * placementCount, 0);
  const detailedTotal = usages.reduce((sum, { detailed }) => sum + detailed, 0);
  console.log(`Triangles: ${coarseTotal} coarse in all placements, ${detailedTotal} detailed in all prototypes`);
}

async function buildPreviewModel(): Promise<string> {
  printTriangleUsage();
  const bytes = await createGlb(options.final ? 'final' : 'draft');
  await mkdir(path.dirname(PREVIEW_MODEL_PATH), { recursive: true });
  await writeFile(PREVIEW_MODEL_PATH, bytes);
  console.log(`Wrote ${PREVIEW_MODEL_PATH} (${bytes.length} bytes)`);
  return PREVIEW_MODEL_PATH;
}

async function renderModel(): Promise<void> {
  const viewNames = (positionals.length > 0 ? positionals : ['overview']).flatMap((name) =>
    name === 'components' ? components.map(({ tag }) => tag) : name,
  );
  const views = viewNames.map(createView);
  const renderedViews = await renderViews(views, options.model ?? (await buildPreviewModel()));
  const images = renderedViews.map(({ png, drawCallCount, triangleCount }, index) => {
    const { width, height, pixelRatio = 1 } = views[index];
    const name = `${viewNames[index]} (${drawCallCount} draws, ${triangleCount} triangles)`;
    return { name, png, width: Math.floor(width * pixelRatio), height: Math.floor(height * pixelRatio) };
  });
  const [contactSheet] = await renderContactSheets(images, Infinity);
  await mkdir(path.dirname(options.output), { recursive: true });
  await writeFile(options.output, contactSheet);
  console.log(`Wrote ${options.output}`);
}

if (options.help) console.log(USAGE);
else void renderModel();
