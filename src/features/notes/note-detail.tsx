import { router } from 'expo-router';
import Box from 'lucide-react-native/icons/box';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { PinnedFooter } from '@/components/pinned-footer';
import { ScrollContent } from '@/components/scroll-content';
import { Text } from '@/components/text';
import { colors, spacing } from '@/components/theme';
import { ComponentPicture } from '@/features/catalog/component-picture';
import { getComponent } from '@/features/catalog/components';
import { getCardHref } from '@/features/catalog/get-card-href';

import { formatNoteCaption } from './format-note-caption';
import { useNoteDraftActions } from './note-draft-store';
import type { Note } from './note-store';

/** A whole note with a link to its component, for the pane beside a list. */
export function NoteDetail({ note }: { note: Note }): ReactElement {
  const { componentId, deviceTag, body } = note;
  const { openEditor } = useNoteDraftActions();
  return (
    <>
      <ScrollContent>
        <Text role="heading" variant="title">
          {getComponent(componentId).name}
        </Text>
        <Card style={styles.note}>
          <Text variant="caption" color={colors.textTertiary}>
            {formatNoteCaption(note)}
          </Text>
          <Text selectable variant="largeBody">
            {body}
          </Text>
        </Card>
        <ComponentPicture componentId={componentId} />
      </ScrollContent>
      <PinnedFooter>
        <View style={styles.actions}>
          <Button
            label="Open card"
            icon={Box}
            size="large"
            onPress={() => router.navigate(getCardHref(componentId, deviceTag))}
            style={styles.action}
          />
          <Button
            label="Edit note"
            icon={Pencil}
            variant="primary"
            onPress={() => openEditor(note)}
            style={styles.action}
          />
        </View>
      </PinnedFooter>
    </>
  );
}

const styles = StyleSheet.create({
  note: { gap: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
