import { useState, type ReactElement } from 'react';

import { useBreakpoints } from '@/components/breakpoints';
import { createCalculatorForm } from '@/features/calculators/calculator-form';
import type { Calculator } from '@/features/calculators/calculator-schema';
import { CalculatorView } from '@/features/calculators/calculator-view';
import { restoreInputs } from '@/features/calculators/scenarios/restore-inputs';
import { ScenarioNotice } from '@/features/calculators/scenarios/scenario-notice';
import type { Scenario } from '@/features/calculators/scenarios/scenario-store';

/** A calculator that starts from the inputs of `scenario`, which is read once. */
export function ScenarioDetail({ calculator, scenario }: { calculator: Calculator; scenario: Scenario }): ReactElement {
  const { inputs, adjustments } = restoreInputs(calculator, scenario.inputs);
  const [form] = useState(() => createCalculatorForm(calculator, inputs));
  const { isLandscape } = useBreakpoints();
  return (
    <CalculatorView
      form={form}
      isSideBySide={isLandscape}
      notice={<ScenarioNotice name={scenario.name} adjustments={adjustments} />}
    />
  );
}
