import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { colors, sizes, spacing } from '@/components/theme';
import { findComponent, getComponent } from '@/features/catalog/components';

import { useNoteDraftStore } from './note-draft-store';

/** Rows that reopen the drafts of `componentId`, or of every component if it is omitted. */
export function NoteDraftList({ componentId }: { componentId?: string }): ReactElement | null {
  const { drafts, openedDraft, actions } = useStore(useNoteDraftStore());
  const listedDrafts = drafts
    .filter(({ id }) => id !== openedDraft?.id)
    .filter((draft) => (componentId ? draft.componentId === componentId : findComponent(draft.componentId)));

  if (listedDrafts.length === 0) return null;
  return (
    <Card style={styles.card}>
      {listedDrafts.map((draft) => (
        <ListRow
          key={draft.id}
          icon={PencilLine}
          title={componentId ? 'Unsaved draft' : `Draft on ${getComponent(draft.componentId).name}`}
          subtitle={draft.body.trim()}
          onPress={() => actions.openEditor(draft)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    marginTop: spacing.sm,
    paddingVertical: 0,
    paddingHorizontal: spacing.md,
    borderWidth: sizes.border,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    backgroundColor: colors.transparent,
  },
});
