import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/text';
import { spacing } from '@/components/theme';

import { getSpokenFormula, parseFormula } from './parse-formula';

/** Sets one line of a formula. Each run is its own view, because nested native text cannot leave the baseline. */
export function FormulaText({ line }: { line: string }): ReactElement {
  return (
    <View accessible role="math" aria-label={getSpokenFormula(line)} style={styles.line}>
      {parseFormula(line).map((runs, wordIndex) => (
        <View key={wordIndex} style={[styles.word, wordIndex === 0 && styles.firstWord]}>
          {runs.map(({ text, position }, runIndex) => (
            <Text key={runIndex} variant={position === 'baseline' ? 'mono' : 'monoLabel'} style={styles[position]}>
              {text}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingLeft: spacing.lg },
  word: { flexDirection: 'row' },
  // Cancels the line's padding, so that only wrapped rows are indented.
  firstWord: { marginLeft: -spacing.lg },
  baseline: {},
  subscript: { alignSelf: 'flex-end' },
  superscript: { alignSelf: 'flex-start' },
});
