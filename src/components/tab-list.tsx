import type { ReactElement } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

/** The parent of controls with `role="tab"`. `label` is the accessible name of the group. */
export function TabList({ label, ...props }: ViewProps & { label: string }): ReactElement {
  return (
    <View
      // iOS has no trait for `tab` or `tablist`. VoiceOver calls a control a tab when a native ancestor is a `tabbar`.
      accessibilityRole={Platform.OS === 'ios' ? 'tabbar' : 'tablist'}
      collapsable={false}
      aria-label={label}
      {...props}
    />
  );
}
