import type { ReactElement, Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from './theme';

interface ContentOptions {
  /** Lifts the text width limit, for grids and tables. */
  isWide?: boolean;
}

interface ScrollProps extends Pick<ScrollViewProps, 'keyboardShouldPersistTaps' | 'indicatorStyle'> {
  contentContainerStyle: StyleProp<ViewStyle>;
}

/** Props that give a `FlatList` or `SectionList` the padding, width limit and bottom inset of `ScrollContent`. */
export function useScrollProps({ isWide }: ContentOptions = {}): ScrollProps {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.screen;
  const maxWidth = isWide ? sizes.maxContentWidth : sizes.maxTextWidth;
  return {
    keyboardShouldPersistTaps: 'handled',
    indicatorStyle: 'white',
    contentContainerStyle: [styles.content, { maxWidth, paddingBottom }],
  };
}

/** A centered, padded, scrolling column with a gap between its children. */
export function ScrollContent({
  isWide,
  contentContainerStyle,
  ...props
}: ScrollViewProps & ContentOptions & { ref?: Ref<ScrollView> }): ReactElement {
  const scrollProps = useScrollProps({ isWide });
  return (
    <ScrollView
      {...scrollProps}
      contentContainerStyle={[scrollProps.contentContainerStyle, styles.spaced, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    alignSelf: 'center',
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.screen,
  },
  spaced: { gap: spacing.md },
});
