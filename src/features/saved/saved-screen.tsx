import { router, useLocalSearchParams } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBreakpoints } from '@/components/breakpoints';
import { IconButton } from '@/components/icon-button';
import { SegmentedControl } from '@/components/segmented-control';
import { TabScreen } from '@/components/tab-screen';
import { sizes, spacing } from '@/components/theme';

import { BookmarkList } from './bookmark-list';
import { NoteList } from './note-list';
import { QuizHistoryList } from './quiz-history-list';
import { ScenarioList } from './scenario-list';

const SEGMENTS = [
  { value: 'bookmarks', label: 'Bookmarks', List: BookmarkList },
  { value: 'notes', label: 'Notes', List: NoteList },
  { value: 'scenarios', label: 'Scenarios', List: ScenarioList },
  { value: 'quiz-history', label: 'Quiz history', List: QuizHistoryList },
];

/** Shows the segment named by the `segment` parameter. The tab bar passes none, which keeps the last segment. */
export function SavedScreen(): ReactElement {
  const params = useLocalSearchParams<{ segment?: string }>();
  const [segment, setSegment] = useState(SEGMENTS[0]);
  const { isWide } = useBreakpoints();

  const requestedSegment = SEGMENTS.find(({ value }) => value === params.segment);
  if (requestedSegment && requestedSegment !== segment) setSegment(requestedSegment);

  const segmentedControl = (
    <View style={isWide ? styles.controlInHeader : styles.controlBelowHeader}>
      <SegmentedControl
        label="Saved items"
        segments={SEGMENTS}
        value={segment.value}
        onChange={(value) => router.setParams({ segment: value })}
      />
    </View>
  );

  return (
    <TabScreen
      tab="saved"
      title="Saved"
      action={
        <>
          {isWide && segmentedControl}
          <IconButton icon={Info} label="About" variant="filled" onPress={() => router.navigate('/about')} />
        </>
      }
    >
      {!isWide && segmentedControl}
      <segment.List />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  controlInHeader: { width: sizes.sidePanelWidth },
  controlBelowHeader: { marginTop: spacing.sm, paddingHorizontal: spacing.screen },
});
