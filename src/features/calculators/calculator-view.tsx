import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useBreakpoints } from '@/components/breakpoints';
import { Button } from '@/components/button';
import { PinnedFooter } from '@/components/pinned-footer';
import { ScrollContent } from '@/components/scroll-content';
import { radii, sizes, spacing } from '@/components/theme';
import { useLayoutSize } from '@/components/use-layout-size';

import type { CalculatorForm } from './calculator-form';
import { ChoiceField } from './inputs/choice-field';
import { createScrollController } from './inputs/scroll-controller';
import { SliderField } from './inputs/slider-field';
import { FormulaCard } from './method/formula-card';
import { MethodNotes } from './method/method-notes';
import { ResultCard } from './results/result-card';
import { SecondaryResults } from './results/secondary-results';
import { TripCurvePlot } from './results/trip-curve-plot';
import { SaveScenarioDialog } from './scenarios/save-scenario-dialog';

/** In less height, as above a phone's keyboard, the Save button scrolls with the inputs to leave room for a field. */
const MIN_HEIGHT_FOR_FOOTER = { stacked: 460, sideBySide: 240 };
/** In a single column, the plot follows this input, so that it shows while the inputs on either side change. */
const PLOT_INPUT_INDEX = 1;

interface CalculatorViewProps {
  form: CalculatorForm;
  /** Places the result beside the inputs instead of above them. */
  isSideBySide: boolean;
  /** Shown above the inputs. */
  notice?: ReactNode;
}

/** Lays out any calculator. The inputs keep their position in the tree, so rotation keeps focus and scroll offset. */
export function CalculatorView({ form, isSideBySide, notice }: CalculatorViewProps): ReactElement {
  const { calculator } = form;
  const { isTablet } = useBreakpoints();
  const [scrollController] = useState(createScrollController);
  const [{ height }, handleLayout] = useLayoutSize();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  const hasDetailsPane = isSideBySide && isTablet;
  const isFooterPinned = height === 0 || height >= MIN_HEIGHT_FOR_FOOTER[isSideBySide ? 'sideBySide' : 'stacked'];
  const saveButton = <SaveButton form={form} onPress={() => setIsDialogOpen(true)} />;
  const footer = isFooterPinned && <PinnedFooter>{saveButton}</PinnedFooter>;
  const isPhoneLandscape = isSideBySide && !hasDetailsPane;
  const plot = calculator.id === 'overcurrent-trip-time' && <TripCurvePlot form={form} />;
  const calculationDetails = (
    <>
      <SecondaryResults form={form} />
      <FormulaCard form={form} />
    </>
  );

  return (
    <View onLayout={handleLayout} style={[styles.view, isSideBySide && styles.row]}>
      <View style={isSideBySide ? styles.sideResultPane : styles.topResultPane}>
        {/* The card scrolls only when large text or the keyboard leaves too little height for it. */}
        <ScrollView alwaysBounceVertical={false} style={[styles.resultViewport, isPhoneLandscape && styles.pane]}>
          <ResultCard form={form} />
        </ScrollView>
        {hasDetailsPane && (
          <ScrollContent style={styles.pane}>
            {plot}
            {calculationDetails}
          </ScrollContent>
        )}
        {isPhoneLandscape && footer}
      </View>
      <View style={styles.pane}>
        <ScrollContent {...scrollController.scrollViewProps} onScrollBeginDrag={() => Keyboard.dismiss()}>
          {notice}
          {calculator.inputs.map((input, index) => {
            const Field = input.choices ? ChoiceField : SliderField;
            return (
              <Fragment key={input.key}>
                <View
                  onLayout={({ nativeEvent }) => scrollController.setFieldLayout(input.key, nativeEvent.layout)}
                  style={styles.field}
                >
                  <Field form={form} input={input} scrollController={scrollController} />
                </View>
                {!hasDetailsPane && index === PLOT_INPUT_INDEX && plot}
              </Fragment>
            );
          })}
          {!isFooterPinned && saveButton}
          {!hasDetailsPane && calculationDetails}
          <MethodNotes calculator={calculator} />
        </ScrollContent>
        {!isPhoneLandscape && footer}
      </View>
      <SaveScenarioDialog form={form} isOpen={isDialogOpen} onClose={() => setIsDialogOpen(false)} />
    </View>
  );
}

function SaveButton({ form, onPress }: { form: CalculatorForm; onPress: () => void }): ReactElement {
  const isValid = useStore(form, (state) => state.evaluation.isValid);
  return <Button variant="primary" label="Save scenario" disabled={!isValid} onPress={onPress} />;
}

const styles = StyleSheet.create({
  view: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  row: { flexDirection: 'row' },
  pane: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
  topResultPane: { maxHeight: '55%' },
  // The negative margin merges the facing paddings of the two panes into one gap.
  sideResultPane: { width: '48%', marginRight: -spacing.lg },
  resultViewport: {
    flexGrow: 0,
    marginVertical: spacing.xs,
    marginHorizontal: spacing.screen,
    borderRadius: radii.card,
  },
  field: { paddingBottom: spacing.sm },
});
