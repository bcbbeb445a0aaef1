import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBreakpoints } from '@/components/breakpoints';
import { useRetainedState } from '@/components/navigation/suspended-stack';
import { SegmentedControl } from '@/components/segmented-control';
import { SplitLayout } from '@/components/split-layout';
import { StackScreen } from '@/components/stack-screen';
import { spacing } from '@/components/theme';

import { DeviceNumberList } from './device-number-list';
import { GroundingSection } from './grounding-section';

const SECTIONS = [
  { value: 'numbers', label: 'Device numbers' },
  { value: 'grounding', label: 'Grounding' },
] as const;

/** `?query=` fills the search field. */
export function DeviceNumbersScreen(): ReactElement {
  const params = useLocalSearchParams();
  const [query, setQuery] = useRetainedState('query', String(params.query ?? ''));
  const [section, setSection] = useRetainedState<(typeof SECTIONS)[number]['value']>('section', 'numbers');
  const { isWide } = useBreakpoints();

  return (
    <StackScreen title="C37.2 quick reference">
      {!isWide && (
        <View style={styles.sections}>
          <SegmentedControl label="Section" segments={SECTIONS} value={section} onChange={setSection} />
        </View>
      )}
      {isWide || section === 'numbers' ? (
        <SplitLayout
          list={<DeviceNumberList query={query} onChangeQuery={setQuery} />}
          detail={<GroundingSection hasTitle />}
        />
      ) : (
        <GroundingSection />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  sections: { paddingBottom: spacing.xs, paddingHorizontal: spacing.screen },
});
