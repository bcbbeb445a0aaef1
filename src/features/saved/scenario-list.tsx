import Calculator from 'lucide-react-native/icons/calculator';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';

import { SavedList } from '@/components/saved-list/saved-list';
import type { SavedRowContent } from '@/components/saved-list/saved-row';
import { useOpenTab } from '@/components/use-open-tab';
import { findCalculator, getCalculatorHref } from '@/features/calculators/calculators';
import { getCalculatorIconProps } from '@/features/calculators/hub/appearances';
import { ScenarioResult } from '@/features/calculators/scenarios/scenario-result';
import { useScenarioStore, type Scenario } from '@/features/calculators/scenarios/scenario-store';

import { NothingSaved } from './nothing-saved';
import { getUnknownSource } from './row-sources';
import { ScenarioDetail } from './scenario-detail';
import { UnknownContent } from './unknown-content';

function getScenarioRowContent(scenario: Scenario): SavedRowContent {
  const { id, calculatorId, name: title, createdAt: timestamp } = scenario;
  const calculator = findCalculator(calculatorId);
  if (!calculator) return { ...getUnknownSource(calculatorId), title, timestamp, detail: <UnknownContent /> };
  return {
    title,
    subtitle: calculator.title,
    ...getCalculatorIconProps(calculator),
    trailing: <ScenarioResult calculator={calculator} scenario={scenario} />,
    timestamp,
    href: getCalculatorHref(calculatorId, id),
    detail: <ScenarioDetail calculator={calculator} scenario={scenario} />,
  };
}

export function ScenarioList(): ReactElement {
  const openTab = useOpenTab();
  return (
    <SavedList
      collection={useScenarioStore()}
      getRowContent={getScenarioRowContent}
      deletedMessage="Scenario deleted"
      emptyState={
        <NothingSaved
          icon={SlidersHorizontal}
          message="Tap Save scenario in a calculator to keep its inputs and result here."
          action={{ label: 'Open the calculators', icon: Calculator, onPress: () => openTab('/tools') }}
        />
      }
    />
  );
}
