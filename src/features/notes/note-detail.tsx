import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { PinnedFooter } from '@/components/pinned-footer';
import { ScrollContent } from '@/components/scroll-content';
import { Text } from '@/components/text';
import { colors, spacing } from '@/components/theme';
import { ComponentPicture } from '@/features/catalog/component-picture';
import { ComponentList } from '@/features/catalog/component-row';

import { formatNoteDate } from './format-note-date';
import { createNoteDraft, useNoteDraftActions } from './note-draft-store';
import type { Note } from './note-store';

/** A whole note with a link to its component, for the pane beside a list. */
export function NoteDetail({ note }: { note: Note }): ReactElement {
  const { componentId, body } = note;
  const { openEditor } = useNoteDraftActions();
  return (
    <>
      <ScrollContent>
        <ComponentPicture componentId={componentId} isFlexible />
        <ComponentList componentIds={[componentId]} />
        <Card style={styles.note}>
          <Text variant="caption" color={colors.textTertiary}>
            {formatNoteDate(note)}
          </Text>
          <Text selectable variant="largeBody">
            {body}
          </Text>
        </Card>
      </ScrollContent>
      <PinnedFooter>
        <Button
          label="Edit note"
          icon={Pencil}
          variant="primary"
          onPress={() => openEditor(createNoteDraft(componentId, note))}
        />
      </PinnedFooter>
    </>
  );
}

const styles = StyleSheet.create({
  note: { flexGrow: 1, gap: spacing.sm },
});
