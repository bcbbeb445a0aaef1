import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FloatingPanel } from '@/components/floating-panel';
import { IconButton } from '@/components/icon-button';
import { spacing } from '@/components/theme';

import type { PanDirection } from './picture-page';

const BUTTONS = [
  { icon: ArrowLeft, label: 'Pan left', direction: [-1, 0] },
  { icon: ArrowUp, label: 'Pan up', direction: [0, -1] },
  { icon: ArrowDown, label: 'Pan down', direction: [0, 1] },
  { icon: ArrowRight, label: 'Pan right', direction: [1, 0] },
] as const;

export function PanButtons({ onPan }: { onPan: (direction: PanDirection) => void }): ReactElement {
  return (
    <FloatingPanel style={styles.panel}>
      {BUTTONS.map(({ icon, label, direction }) => (
        <IconButton key={label} icon={icon} label={label} onPress={() => onPan(direction)} />
      ))}
    </FloatingPanel>
  );
}

const styles = StyleSheet.create({
  panel: { position: 'absolute', bottom: spacing.sm, alignSelf: 'center' },
});
