import { writeFile } from 'node:fs/promises';

import { MODEL_PATH } from './model-path';
import { createGlb } from './pipeline/create-glb';

async function buildModel(): Promise<void> {
  const bytes = await createGlb('final');
  await writeFile(MODEL_PATH, bytes);
  console.log(`Wrote ${MODEL_PATH} (${bytes.length.toLocaleString('en-US')} bytes)`);
}

void buildModel();
