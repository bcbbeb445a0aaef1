import { useState, type ReactElement } from 'react';

import { Dialog } from '@/components/dialog';
import { TextField } from '@/components/text-field';
import { useToast } from '@/components/toast/toast-store';
import { countTrimmedCharacters } from '@/utils/count-trimmed-characters';
import { createId } from '@/utils/create-id';

import type { CalculatorForm } from '../calculator-form';
import { getScenarioNameError, MAX_SCENARIO_NAME_LENGTH, useScenarioStore } from './scenario-store';

interface SaveScenarioDialogProps {
  form: CalculatorForm;
  isOpen: boolean;
  onClose: () => void;
}

/** Keeps the typed name after a failed save or a dismissal. */
export function SaveScenarioDialog({ form, isOpen, onClose }: SaveScenarioDialogProps): ReactElement {
  const store = useScenarioStore();
  const { showToast } = useToast();
  // The id belongs to the draft, so that a double tap on Save writes one record.
  const [id, setId] = useState(createId);
  const [name, setName] = useState('');
  const [saveError, setSaveError] = useState<string>();
  const length = countTrimmedCharacters(name);

  function changeName(nextName: string): void {
    setName(nextName);
    setSaveError(undefined);
  }

  function dismissDialog(): void {
    setSaveError(undefined);
    onClose();
  }

  async function saveScenario(): Promise<void> {
    const { calculator } = form;
    const { evaluation } = form.getState();
    if (!evaluation.isValid) return setSaveError(evaluation.reason);
    const nameError = getScenarioNameError(name);
    if (nameError) return setSaveError(nameError);

    const saveResult = await store.saveRecord({
      id,
      calculatorId: calculator.id,
      name: name.trim(),
      inputs: Object.fromEntries(calculator.inputs.map(({ key }) => [key, evaluation.values[key]])),
      result: evaluation.values[calculator.resultKey],
      createdAt: new Date().toISOString(),
    });
    if (!saveResult.ok) return setSaveError(saveResult.message);
    setId(createId());
    setName('');
    dismissDialog();
    showToast({ message: 'Scenario saved', tone: 'success' });
  }

  return (
    <Dialog isOpen={isOpen} title="Save scenario" confirmLabel="Save" onConfirm={saveScenario} onCancel={dismissDialog}>
      <TextField
        label="Scenario name"
        placeholder="Equipment and condition"
        value={name}
        onChangeText={changeName}
        onSubmitEditing={saveScenario}
        counter={{ count: length, limit: MAX_SCENARIO_NAME_LENGTH }}
        error={length > MAX_SCENARIO_NAME_LENGTH ? getScenarioNameError(name) : saveError}
        enterKeyHint="done"
        autoFocus
      />
    </Dialog>
  );
}
