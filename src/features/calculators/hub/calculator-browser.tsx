import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBreakpoints } from '@/components/breakpoints';
import { ListRow } from '@/components/list-row';
import { ScrollContent } from '@/components/scroll-content';
import { SplitLayout } from '@/components/split-layout';
import { Text } from '@/components/text';
import { spacing } from '@/components/theme';

import { createCalculatorForm } from '../calculator-form';
import type { Calculator } from '../calculator-schema';
import { CalculatorView } from '../calculator-view';
import { getCalculatorHref } from '../calculators';
import { ResetInputsButton } from '../inputs/reset-inputs-button';
import { getCalculatorIconProps } from './appearances';
import { SectionCard } from './section-card';
import type { Waveform } from './waveforms';

export interface CalculatorSection {
  title: string;
  color: string;
  waveform: Waveform;
  calculators: readonly Calculator[];
}

/** Lists calculators. A tablet shows the selected one beside the list, and a phone opens it as a screen. */
export function CalculatorBrowser({ sections }: { sections: readonly CalculatorSection[] }): ReactElement {
  const { isTablet, isWide, isLandscape } = useBreakpoints();
  const [form, setForm] = useState(() => createCalculatorForm(sections[0].calculators[0]));
  const hasDetail = isTablet && isWide;

  function openCalculator(calculator: Calculator): void {
    if (!hasDetail) router.navigate(getCalculatorHref(calculator.id));
    else if (calculator !== form.calculator) setForm(createCalculatorForm(calculator));
  }

  const list = (
    <ScrollContent isWide>
      <View style={styles.grid}>
        {sections.map(({ calculators, ...section }) => (
          <SectionCard key={section.title} {...section}>
            {calculators.map((calculator) => (
              <ListRow
                key={calculator.id}
                title={calculator.title}
                subtitle={calculator.summary}
                {...getCalculatorIconProps(calculator)}
                isSelected={hasDetail ? calculator === form.calculator : undefined}
                onPress={() => openCalculator(calculator)}
              />
            ))}
          </SectionCard>
        ))}
      </View>
    </ScrollContent>
  );
  if (!hasDetail) return list;

  const detail = (
    <>
      <View style={styles.detailHeader}>
        <Text role="heading" variant="title" style={styles.detailTitle}>
          {form.calculator.title}
        </Text>
        <ResetInputsButton form={form} />
      </View>
      <CalculatorView key={form.calculator.id} form={form} isSideBySide={isLandscape} />
    </>
  );
  return <SplitLayout list={list} detail={detail} />;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  detailHeader: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.screen, paddingRight: spacing.md },
  detailTitle: { flex: 1 },
});
