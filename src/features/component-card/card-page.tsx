import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBreakpoints } from '@/components/breakpoints';
import { useRetainedState, useSuspendStack } from '@/components/navigation/suspended-stack';
import { colors, radii, spacing } from '@/components/theme';
import { getCardHref } from '@/features/catalog/get-card-href';
import { getComponentThumbnail } from '@/features/catalog/thumbnails';
import { getDevice } from '@/features/station/devices';

import { CardHeading } from './card-heading';
import { ComponentCard } from './component-card';
import type { ScrollComponent } from './section-scroller';

const SCROLL_EVENT_INTERVAL_MS = 50;

function PageScrollView(props: ComponentProps<ScrollComponent>): ReactElement {
  return <ScrollView scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS} {...props} />;
}

interface CardPageProps {
  initialTag: string;
  /** Puts the picture and the name in a pane of their own, beside the text. */
  hasPicturePane?: boolean;
}

/** A card outside the 3D view, headed by its thumbnail. */
export function CardPage({ initialTag, hasPicturePane }: CardPageProps): ReactElement {
  const suspendStack = useSuspendStack();
  const { bottom } = useSafeAreaInsets();
  const { isShort } = useBreakpoints();
  const [tag, setTag] = useRetainedState(`tag/${initialTag}`, initialTag);
  const device = getDevice(tag);

  const header = (
    <View style={styles.header}>
      {(hasPicturePane || !isShort) && (
        <Image source={getComponentThumbnail(device.componentId)} alt="" style={styles.picture} />
      )}
      <CardHeading device={device} onSelectDevice={setTag} />
    </View>
  );

  return (
    <View style={styles.page}>
      {hasPicturePane && (
        <View style={styles.picturePane}>
          <ScrollView>{header}</ScrollView>
        </View>
      )}
      <View style={styles.textPane}>
        <ComponentCard
          device={device}
          onSelectDevice={setTag}
          header={!hasPicturePane && header}
          onLocate={() => suspendStack(`/?deviceTag=${tag}`)}
          onOpenComponent={(componentId) => router.navigate(getCardHref(componentId))}
          scrollComponent={PageScrollView}
          bottomInset={bottom}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, flexDirection: 'row' },
  picturePane: { width: '42%', paddingLeft: spacing.screen },
  textPane: { flex: 1 },
  header: { gap: spacing.xs, paddingBottom: spacing.md },
  picture: { width: '100%', aspectRatio: 3 / 2, borderRadius: radii.card, backgroundColor: colors.surface },
});
