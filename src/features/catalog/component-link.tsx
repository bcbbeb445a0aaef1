import { router } from 'expo-router';
import Box from 'lucide-react-native/icons/box';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';

import { getComponent } from './components';
import { getCardHref } from './get-card-href';

/** A button, as wide as its label, that opens a component's card. */
export function ComponentLink({ componentId, deviceTag }: { componentId: string; deviceTag?: string }): ReactElement {
  return (
    <Button
      role="link"
      label={getComponent(componentId).name}
      icon={Box}
      trailingIcon={ChevronRight}
      onPress={() => router.push(getCardHref(componentId, deviceTag))}
      style={styles.link}
    />
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start' },
});
