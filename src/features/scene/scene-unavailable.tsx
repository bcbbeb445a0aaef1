import Box from 'lucide-react-native/icons/box';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { spacing } from '@/components/theme';
import { useAnnouncement } from '@/components/use-announcement';

import { useSceneStatus } from './scene-status-store';

const TITLE = '3D view unavailable on this device';

/** `message` says what the screen offers instead. */
export function SceneUnavailable({ message }: { message: string }): ReactElement {
  const { retryScene } = useSceneStatus();
  useAnnouncement(TITLE);
  return (
    <Callout tone="warning" icon={Box} title={TITLE} message={message}>
      <Button label="Try 3D again" icon={RotateCw} onPress={retryScene} style={styles.button} />
    </Callout>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
