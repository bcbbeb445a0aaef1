import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useBreakpoints } from '@/components/breakpoints';
import { useRetainedState } from '@/components/navigation/suspended-stack';
import { NotFoundScreen } from '@/components/not-found-screen';
import { StackScreen } from '@/components/stack-screen';

import { createCalculatorForm } from './calculator-form';
import type { Calculator } from './calculator-schema';
import { CalculatorView } from './calculator-view';
import { findCalculator } from './calculators';
import { ResetInputsButton } from './inputs/reset-inputs-button';
import { restoreInputs } from './scenarios/restore-inputs';
import { ScenarioNotice } from './scenarios/scenario-notice';
import { useScenarioStore, type Scenario } from './scenarios/scenario-store';

export function CalculatorScreen(): ReactElement {
  const { id, scenarioId } = useLocalSearchParams<{ id: string; scenarioId?: string }>();
  const calculator = findCalculator(id);
  const scenario = useStore(useScenarioStore(), ({ records }) =>
    records.find((record) => record.id === scenarioId && record.calculatorId === id),
  );

  if (!calculator) return <NotFoundScreen subject="Calculator" />;
  if (scenarioId && !scenario) return <NotFoundScreen subject="Scenario" />;
  return <CalculatorContent key={`${id}/${scenarioId}`} calculator={calculator} scenario={scenario} />;
}

function CalculatorContent({ calculator, scenario }: { calculator: Calculator; scenario?: Scenario }): ReactElement {
  const restored = scenario && restoreInputs(calculator, scenario.inputs);
  const [form] = useRetainedState('form', () => createCalculatorForm(calculator, restored?.inputs));
  const { isWide, isLandscape } = useBreakpoints();
  return (
    <StackScreen title={calculator.title} action={<ResetInputsButton form={form} />}>
      <CalculatorView
        form={form}
        isSideBySide={isWide || isLandscape}
        notice={restored && <ScenarioNotice name={scenario.name} adjustments={restored.adjustments} />}
      />
    </StackScreen>
  );
}
