import Layers from 'lucide-react-native/icons/layers';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useBreakpoints } from '@/components/breakpoints';
import { FloatingPanel } from '@/components/floating-panel';
import { Icon, type IconComponent } from '@/components/icon';
import { PressableSurface, type PressableSurfaceProps } from '@/components/pressable-surface';
import { Text } from '@/components/text';
import { colors, maxBarFontScale, radii, sizes, spacing } from '@/components/theme';

import { useViewState } from './view-store';

interface ToolButtonProps extends PressableSurfaceProps {
  label: string;
  icon: IconComponent;
  isActive?: boolean;
}

function ToolButton({ label, icon, isActive, ...props }: ToolButtonProps): ReactElement {
  const { isShort } = useBreakpoints();
  const color = isActive ? colors.onAccent : colors.textSecondary;
  return (
    <PressableSurface
      aria-label={label}
      style={[styles.button, isShort ? styles.columnButton : styles.rowButton, isActive && styles.activeButton]}
      {...props}
    >
      <Icon icon={icon} color={color} />
      <Text variant="label" color={color} maxFontSizeMultiplier={maxBarFontScale}>
        {label}
      </Text>
    </PressableSurface>
  );
}

function XrayButton(): ReactElement {
  const xray = useViewState((state) => state.xray);
  const toggleXray = useViewState((state) => state.toggleXray);
  return (
    <ToolButton role="switch" aria-checked={xray} label="X-Ray" icon={ScanEye} isActive={xray} onPress={toggleXray} />
  );
}

function EnergizeButton(): ReactElement {
  const energized = useViewState((state) => state.energized);
  const toggleEnergized = useViewState((state) => state.toggleEnergized);
  return (
    <ToolButton
      role="switch"
      aria-checked={energized}
      label="Energize"
      icon={Zap}
      isActive={energized}
      onPress={toggleEnergized}
    />
  );
}

function FiltersButton({ isOpen, onPress }: { isOpen: boolean; onPress: () => void }): ReactElement {
  // The open panel states the count itself.
  const hiddenCount = useViewState((state) => (isOpen ? 0 : state.hiddenComponentIds.length));
  return (
    <ToolButton
      label={hiddenCount > 0 ? `${hiddenCount} hidden` : 'Filters'}
      aria-label={hiddenCount > 0 ? `Filters, ${hiddenCount} hidden` : 'Filters'}
      aria-expanded={isOpen}
      icon={Layers}
      isActive={isOpen}
      onPress={onPress}
    />
  );
}

export interface ToolbarProps {
  areFiltersOpen: boolean;
  onToggleFilters: () => void;
  onResetCamera: () => void;
}

/** A row, or a column where height is scarce. */
export function Toolbar({ areFiltersOpen, onToggleFilters, onResetCamera }: ToolbarProps): ReactElement {
  const { isShort } = useBreakpoints();
  return (
    <FloatingPanel
      role="toolbar"
      aria-label="View controls"
      style={[styles.toolbar, isShort ? styles.column : styles.row]}
    >
      <XrayButton />
      <EnergizeButton />
      <ToolButton label="Reset" aria-label="Reset camera" icon={RotateCcw} onPress={onResetCamera} />
      <FiltersButton isOpen={areFiltersOpen} onPress={onToggleFilters} />
    </FloatingPanel>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.xs, padding: spacing.xs },
  row: { width: '100%', maxWidth: sizes.toolbarWidth },
  column: { flexDirection: 'column', alignItems: 'stretch' },
  rowButton: { flex: 1, minHeight: sizes.largeButton },
  columnButton: { minHeight: sizes.touchTarget + spacing.xs, paddingHorizontal: spacing.sm },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.sheet - spacing.xs,
  },
  activeButton: { backgroundColor: colors.accent },
});
