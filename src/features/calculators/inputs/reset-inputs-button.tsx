import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/icon-button';
import { useToast } from '@/components/toast/toast-store';

import type { CalculatorForm } from '../calculator-form';

export function ResetInputsButton({ form }: { form: CalculatorForm }): ReactElement {
  const { showToast } = useToast();

  function resetInputs(): void {
    const previousState = form.getState();
    form.resetInputs();
    showToast({ message: 'Inputs reset', action: { label: 'Undo', onPress: () => form.setState(previousState) } });
  }

  return <IconButton icon={RotateCcw} label="Reset inputs" onPress={resetInputs} />;
}
