import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';

import { useNoteDraftActions } from './note-draft-store';

interface AddNoteButtonProps {
  componentId: string;
  /** Omits the label, for a header. */
  isIconOnly?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function AddNoteButton({ componentId, isIconOnly, style }: AddNoteButtonProps): ReactElement {
  const { openEditor } = useNoteDraftActions();
  const buttonProps = { icon: NotebookPen, onPress: (): void => openEditor(componentId), style };
  return isIconOnly ? (
    <IconButton label="Add note" {...buttonProps} />
  ) : (
    <Button label="Note" aria-label="Add note" {...buttonProps} />
  );
}
