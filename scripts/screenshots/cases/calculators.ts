import { calculators } from '@/features/calculators/calculators';
import { createCollectionItem, OVERLOAD_SCENARIO, SCENARIOS_KEY } from '@test/stored-items';

import { typeInputs } from '../../../e2e/support/calculators';
import type { ScreenshotCase } from '../screenshot-case';

const OUT_OF_RANGE_SCENARIO = { ...OVERLOAD_SCENARIO, inputs: { loadKva: 90000, ratedKva: 250000 } };

export const cases: ScreenshotCase[] = [
  { name: 'list', route: '/tools' },
  { name: 'load-list', route: '/learn/load' },
  ...calculators.map(({ id }) => ({ name: id, route: `/tools/${id}` })),
  {
    name: 'exceed',
    route: '/tools/transformer-loading',
    runSteps: (page) => typeInputs(page, { 'Rated capacity': '1000', Load: '1100' }),
  },
  { name: 'invalid', route: '/tools/arc-flash-boundary', runSteps: (page) => typeInputs(page, { Voltage: '34,500' }) },
  {
    name: 'extrapolated',
    route: '/tools/overcurrent-trip-time',
    runSteps: (page) => typeInputs(page, { 'Fault current': '800' }),
  },
  {
    name: 'formula',
    route: '/tools/touch-step-voltage',
    runSteps: (page) => page.getByText('Tolerable voltage, V').scrollIntoViewIfNeeded(),
  },
  {
    name: 'assumptions',
    route: '/tools/short-circuit-current',
    runSteps: (page) => page.getByText('Related component').scrollIntoViewIfNeeded(),
  },
  {
    name: 'save',
    route: '/tools/battery-backup',
    runSteps: (page) => page.getByRole('button', { name: 'Save scenario' }).tap(),
  },
  {
    name: 'clamped',
    route: `/tools/transformer-loading?scenarioId=${OUT_OF_RANGE_SCENARIO.id}`,
    storage: createCollectionItem(SCENARIOS_KEY, [OUT_OF_RANGE_SCENARIO]),
  },
];
