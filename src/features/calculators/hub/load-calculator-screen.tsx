import type { ReactElement } from 'react';

import { StackScreen } from '@/components/stack-screen';
import { hues } from '@/components/theme';

import { loadHubCalculators } from '../calculators';
import { CalculatorBrowser, type CalculatorSection } from './calculator-browser';
import { DAILY_LOAD } from './waveforms';

const SECTIONS: readonly CalculatorSection[] = [
  {
    title: 'Check a load against the station',
    color: hues.cyan,
    waveform: DAILY_LOAD,
    calculators: loadHubCalculators,
  },
];

export function LoadCalculatorScreen(): ReactElement {
  return (
    <StackScreen title="Load Calculator">
      <CalculatorBrowser sections={SECTIONS} />
    </StackScreen>
  );
}
