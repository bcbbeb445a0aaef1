import { z } from 'zod/v3';

import { countTrimmedCharacters } from '@/utils/count-trimmed-characters';
import { createStoreContext } from '@/utils/create-store-context';
import type { KeyValueStorage } from '@/utils/storage/key-value-storage';
import { createPersistedCollection, type PersistedCollection } from '@/utils/storage/persisted-collection';

export const MAX_SCENARIO_NAME_LENGTH = 60;

/** Returns the message that tells the user why `name` cannot be saved, or undefined if it is valid. */
export function getScenarioNameError(name: string): string | undefined {
  const length = countTrimmedCharacters(name);
  if (length === 0) return 'Give the scenario a name.';
  return length > MAX_SCENARIO_NAME_LENGTH ? `Use ${MAX_SCENARIO_NAME_LENGTH} characters or fewer.` : undefined;
}

const scenarioSchema = z.object({
  id: z.string().min(1),
  calculatorId: z.string().min(1),
  name: z.string().refine((name) => getScenarioNameError(name) === undefined),
  inputs: z.record(z.string(), z.number().finite()),
  /** The primary result at the time of saving, unrounded. */
  result: z.number().finite(),
  createdAt: z.string().datetime(),
});

export type Scenario = z.infer<typeof scenarioSchema>;
export type ScenarioStore = PersistedCollection<Scenario>;

export function createScenarioStore(storage: KeyValueStorage): Promise<ScenarioStore> {
  return createPersistedCollection(storage, {
    storageKey: 'switchyard.scenarios',
    pluralName: 'scenarios',
    recordSchema: scenarioSchema,
    getTimestamp: (scenario) => scenario.createdAt,
  });
}

export const [useScenarioStore, provideScenarioStore] = createStoreContext<ScenarioStore>('scenarios');
