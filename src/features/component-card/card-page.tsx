import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBreakpoints } from '@/components/breakpoints';
import { useRetainedState, useSuspendStack } from '@/components/navigation/suspended-stack';
import { spacing } from '@/components/theme';
import { useLayoutSize } from '@/components/use-layout-size';
import { ComponentPicture } from '@/features/catalog/component-picture';
import { getCardHref } from '@/features/catalog/get-card-href';
import { getDevice } from '@/features/station/devices';

import { CardHeading } from './card-heading';
import { CardSummary } from './card-summary';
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
  /** Reports whether the component's name has scrolled out of view. */
  onNameHiddenChange?: (isNameHidden: boolean) => void;
}

/** A card outside the 3D view, headed by its thumbnail. */
export function CardPage({ initialTag, hasPicturePane, onNameHiddenChange }: CardPageProps): ReactElement {
  const suspendStack = useSuspendStack();
  const { bottom } = useSafeAreaInsets();
  const { isShort } = useBreakpoints();
  const [tag, setTag] = useRetainedState(`tag/${initialTag}`, initialTag);
  const [headerSize, handleHeaderLayout] = useLayoutSize();
  const device = getDevice(tag);
  const hasSummaryPane = hasPicturePane && !isShort;

  function locateDevice(): void {
    suspendStack(`/?deviceTag=${tag}`);
  }

  const header = (
    <View onLayout={handleHeaderLayout} style={[styles.header, hasPicturePane && styles.growing]}>
      {(hasPicturePane || !isShort) && (
        <ComponentPicture componentId={device.componentId} isFlexible={hasPicturePane} />
      )}
      <CardHeading device={device} onSelectDevice={setTag} />
      {hasSummaryPane && (
        <View style={styles.summary}>
          <CardSummary device={device} onLocate={locateDevice} />
        </View>
      )}
    </View>
  );

  return (
    <View style={styles.page}>
      {hasPicturePane && (
        <View style={styles.picturePane}>
          <ScrollView contentContainerStyle={[styles.growing, { paddingBottom: bottom }]}>{header}</ScrollView>
        </View>
      )}
      <View style={styles.textPane}>
        <ComponentCard
          device={device}
          onSelectDevice={setTag}
          header={!hasPicturePane && header}
          hasSummary={!hasSummaryPane}
          onLocate={locateDevice}
          onOpenComponent={(componentId) => router.navigate(getCardHref(componentId))}
          scrollComponent={PageScrollView}
          bottomInset={bottom}
          onScrollOffset={(offset) => onNameHiddenChange?.(!hasPicturePane && offset > headerSize.height)}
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
  growing: { flexGrow: 1 },
  summary: { marginTop: spacing.sm },
});
