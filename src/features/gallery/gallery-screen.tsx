import { Image } from 'expo-image';
import { router } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useBreakpoints } from '@/components/breakpoints';
import { Grid } from '@/components/grid';
import { RetainedScrollContent } from '@/components/navigation/retained-scroll-content';
import { PressableSurface } from '@/components/pressable-surface';
import { SectionHeading } from '@/components/section-heading';
import { StackScreen } from '@/components/stack-screen';
import { Text } from '@/components/text';
import { colors, radii, sizes, spacing } from '@/components/theme';
import { useIsTextLarge } from '@/components/use-is-text-large';

import { getIllustrationImages } from './gallery-images';
import type { Illustration } from './illustration-schema';
import { getIllustrationHref, illustrations } from './illustrations';

const SECTIONS: readonly { kind: Illustration['kind']; title: string }[] = [
  { kind: 'render', title: 'Around the station' },
  { kind: 'drawing', title: 'How it works' },
];

function IllustrationTile({ illustration }: { illustration: Illustration }): ReactElement {
  return (
    <PressableSurface
      role="link"
      onPress={() => router.navigate(getIllustrationHref(illustration))}
      style={styles.tile}
    >
      <Image source={getIllustrationImages(illustration).thumbnail} accessibilityLabel="" style={styles.thumbnail} />
      <Text variant="button">{illustration.title}</Text>
    </PressableSurface>
  );
}

export function GalleryScreen(): ReactElement {
  const { isWide } = useBreakpoints();
  const isTextLarge = useIsTextLarge();
  const columnCount = (isWide ? 3 : 2) - (isTextLarge ? 1 : 0);

  return (
    <StackScreen title="Gallery">
      <RetainedScrollContent name="gallery" isWide>
        {SECTIONS.map(({ kind, title }) => (
          <Fragment key={kind}>
            <SectionHeading title={title} />
            <Grid columnCount={columnCount} columnGap={spacing.md}>
              {illustrations
                .filter((illustration) => illustration.kind === kind)
                .map((illustration) => (
                  <IllustrationTile key={illustration.id} illustration={illustration} />
                ))}
            </Grid>
          </Fragment>
        ))}
      </RetainedScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  tile: { gap: spacing.sm },
  thumbnail: {
    aspectRatio: 1,
    borderRadius: radii.button,
    borderWidth: sizes.border,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
});
