import { router, type Href } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from './button';
import type { IconComponent } from './icon';

/** A button, as wide as its label, that opens a stacked screen. */
export function LinkButton({ label, icon, href }: { label: string; icon: IconComponent; href: Href }): ReactElement {
  return (
    <Button
      role="link"
      label={label}
      icon={icon}
      trailingIcon={ChevronRight}
      onPress={() => router.navigate(href)}
      style={styles.link}
    />
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start' },
});
