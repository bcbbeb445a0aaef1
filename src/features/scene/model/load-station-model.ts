import { Asset } from 'expo-asset';

import modelAssetId from '@assets/models/substation.glb';

import { parseStationModel, type StationModel } from './parse-station-model';

let modelPromise: Promise<StationModel> | undefined;

async function readModelBytes(): Promise<ArrayBuffer> {
  // In a release build only `localUri` is readable. Neither call uses the network there.
  const { localUri } = await Asset.fromModule(modelAssetId).downloadAsync();
  if (!localUri) throw new Error('The model asset has no localUri');
  const response = await fetch(localUri);
  if (!response.ok) throw new Error(`Reading the model asset failed with status ${response.status}`);
  return response.arrayBuffer();
}

/** Reads and parses the bundled model once per process. After a rejection, the next call tries again. */
export function loadStationModel(): Promise<StationModel> {
  modelPromise ??= readModelBytes()
    .then(parseStationModel)
    .catch((error: unknown) => {
      modelPromise = undefined;
      throw error;
    });
  return modelPromise;
}
