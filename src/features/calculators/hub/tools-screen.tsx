import type { ReactElement } from 'react';

import { TabScreen } from '@/components/tab-screen';
import { groupBy } from '@/utils/group-by';

import { calculators } from '../calculators';
import { SECTION_APPEARANCES } from './appearances';
import { CalculatorBrowser, type CalculatorSection } from './calculator-browser';

const SECTIONS: readonly CalculatorSection[] = [...groupBy(calculators, (calculator) => calculator.section)].map(
  ([title, sectionCalculators]) => ({ title, calculators: sectionCalculators, ...SECTION_APPEARANCES[title] }),
);

export function ToolsScreen(): ReactElement {
  return (
    <TabScreen tab="tools" title="Tools">
      <CalculatorBrowser sections={SECTIONS} />
    </TabScreen>
  );
}
