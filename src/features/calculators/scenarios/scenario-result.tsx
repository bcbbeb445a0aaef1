import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { STATUS_TONES } from '@/components/status-tones';
import { Text } from '@/components/text';

import { MIN_RESULT_DIGIT_COUNT } from '../bands';
import type { Calculator } from '../calculator-schema';
import { evaluateCalculator, formatResult } from '../evaluate-calculator';
import { BAND_APPEARANCES } from '../results/band-appearances';
import { formatQuantity } from '../units';
import type { Scenario } from './scenario-store';

/** The result and band for a list row. A scenario whose inputs are no longer valid shows its saved result only. */
export function ScenarioResult({ calculator, scenario }: { calculator: Calculator; scenario: Scenario }): ReactElement {
  const { resultKey: key, resultUnit: unit } = calculator;
  const evaluation = evaluateCalculator(calculator, scenario.inputs);
  const band = evaluation.isValid && BAND_APPEARANCES[evaluation.band.level];
  return (
    <View>
      <Text variant="monoCaption" style={styles.text}>
        {band ? formatResult(evaluation, { key, unit }) : formatQuantity(scenario.result, unit, MIN_RESULT_DIGIT_COUNT)}
      </Text>
      {band && (
        <Text variant="captionMedium" color={STATUS_TONES[band.tone].color} style={styles.text}>
          {band.label}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { textAlign: 'right' },
});
