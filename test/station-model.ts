import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parseStationModel } from '@/features/scene/model/parse-station-model';

export function readModelBytes() {
  return new Uint8Array(readFileSync(path.join(__dirname, '../assets/models/substation.glb'))).buffer;
}

/** Parses the committed model, as the app does. */
export function readStationModel() {
  return parseStationModel(readModelBytes());
}
