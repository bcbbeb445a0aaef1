import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useBreakpoints } from '@/components/breakpoints';
import { IconButton } from '@/components/icon-button';
import { SegmentedControl } from '@/components/segmented-control';
import { TabScreen } from '@/components/tab-screen';
import { sizes, spacing } from '@/components/theme';
import { useIsTextLarge } from '@/components/use-is-text-large';
import { useBookmarkStore } from '@/features/bookmarks/bookmark-store';
import { useScenarioStore } from '@/features/calculators/scenarios/scenario-store';
import { useNoteDraftStore } from '@/features/notes/note-draft-store';
import { useNoteStore } from '@/features/notes/note-store';
import { useQuizAttemptStore } from '@/features/quiz/quiz-attempt-store';
import type { CollectionState } from '@/utils/storage/persisted-collection';

import { BookmarkList } from './bookmark-list';
import { NoteList } from './note-list';
import { QuizHistoryList } from './quiz-history-list';
import { ScenarioList } from './scenario-list';

const SEGMENTS = [
  { value: 'bookmarks', label: 'Bookmarks', List: BookmarkList },
  { value: 'notes', label: 'Notes', List: NoteList },
  { value: 'scenarios', label: 'Scenarios', List: ScenarioList },
  { value: 'quiz-history', label: 'Quiz history', List: QuizHistoryList },
] as const;

type Segment = (typeof SEGMENTS)[number];

/** Whether the list of a collection shows a record, or a notice about its stored data. */
function hasListContent(state: CollectionState<unknown>): boolean {
  const { status, records, invalidRecords, hasCorruptionNotice = false } = state;
  return records.length > 0 || invalidRecords.length > 0 || status !== 'ready' || hasCorruptionNotice;
}

function useNonEmptySegments(): Segment[] {
  const hasDrafts = useStore(useNoteDraftStore(), ({ drafts }) => drafts.length > 0);
  const hasContentBySegment = {
    bookmarks: useStore(useBookmarkStore(), hasListContent),
    notes: useStore(useNoteStore(), hasListContent) || hasDrafts,
    scenarios: useStore(useScenarioStore(), hasListContent),
    'quiz-history': useStore(useQuizAttemptStore(), hasListContent),
  };
  return SEGMENTS.filter(({ value }) => hasContentBySegment[value]);
}

/**
 * Returns the segment named by the `segment` parameter. The tab bar passes none, which keeps the last segment, unless
 * that one is empty and another is not: opening on "Nothing saved yet" would look like data loss.
 */
function useSelectedSegment(): Segment {
  const params = useLocalSearchParams<{ segment?: string }>();
  const nonEmptySegments = useNonEmptySegments();
  const isFocused = useIsFocused();
  const [wasFocused, setWasFocused] = useState(false);
  const [segment, setSegment] = useState<Segment>(SEGMENTS[0]);

  if (isFocused !== wasFocused) setWasFocused(isFocused);
  const isOpeningEmpty = isFocused && !wasFocused && !nonEmptySegments.includes(segment);
  const requestedSegment = SEGMENTS.find(({ value }) => value === params.segment);
  const nextSegment = requestedSegment ?? (isOpeningEmpty ? nonEmptySegments.at(0) : undefined);
  if (nextSegment && nextSegment !== segment) setSegment(nextSegment);
  return segment;
}

export function SavedScreen(): ReactElement {
  const segment = useSelectedSegment();
  const { isWide } = useBreakpoints();
  const isControlInHeader = !useIsTextLarge() && isWide;

  const segmentedControl = (
    <View style={isControlInHeader ? styles.controlInHeader : styles.controlBelowHeader}>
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
          {isControlInHeader && segmentedControl}
          <IconButton icon={Info} label="About" variant="filled" onPress={() => router.navigate('/about')} />
        </>
      }
    >
      {!isControlInHeader && segmentedControl}
      <segment.List />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  controlInHeader: { width: sizes.sidePanelWidth },
  controlBelowHeader: { marginTop: spacing.sm, paddingHorizontal: spacing.screen },
});
