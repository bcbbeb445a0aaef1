import Calculator from 'lucide-react-native/icons/calculator';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';

import { useOpenTab } from '@/components/use-open-tab';

import { NothingSaved } from './nothing-saved';

export function ScenarioList(): ReactElement {
  const openTab = useOpenTab();
  return (
    <NothingSaved
      icon={SlidersHorizontal}
      message="Tap Save scenario in a calculator to keep its inputs and result here."
      action={{ label: 'Open the calculators', icon: Calculator, onPress: () => openTab('/tools') }}
    />
  );
}
