import type { ImageProps } from 'expo-image';
import type { Href } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { formatTimestamp } from '@/utils/format-timestamp';

import { useBreakpoints } from '../breakpoints';
import { Icon, type IconComponent } from '../icon';
import { IconButton } from '../icon-button';
import { IconTile } from '../icon-tile';
import { PressableSurface } from '../pressable-surface';
import { RowThumbnail } from '../row-thumbnail';
import { Text } from '../text';
import { colors, radii, sizes, spacing } from '../theme';

const EXCERPT_LINE_COUNT = 3;
const DELETE_DISTANCE = 2 * sizes.touchTarget;
const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

export interface SavedRowContent {
  title: string;
  subtitle?: string;
  /** The user's own text. It is shortened to an excerpt when `href` leads to the whole. */
  body?: string;
  /** Fills the spare width of a row in a wide list, if the row has no `body`. */
  description?: string;
  image?: ImageProps['source'];
  /** For a row without an `image`. The narrowest phones omit it to make room for `trailing`. */
  icon?: IconComponent;
  iconColor?: string;
  /** Leading content other than an image or icon. */
  leading?: ReactNode;
  /** A result at the end of the row. */
  trailing?: ReactNode;
  /** ISO 8601. */
  timestamp: string;
  /** The record's source. Omitted when this release lacks the content that the record refers to. */
  href?: Href;
  /** What a tablet shows beside the list instead of opening `href`. */
  detail: ReactNode;
}

interface SavedRowProps<Item> {
  record: Item;
  getContent: (record: Item) => SavedRowContent;
  /** Marks the row whose detail is shown beside the list. Undefined where there is no detail pane. */
  isSelected?: boolean;
  hasDeleteButton: boolean;
  onOpen: (record: Item) => void;
  /** A swiped row slides back if it is still mounted when this resolves. */
  onDelete: (record: Item) => Promise<void>;
}

/** A dated row that opens its source on a press, and is deleted by a swipe, an accessibility action or a button. */
export function SavedRow<Item>({
  record,
  getContent,
  isSelected,
  hasDeleteButton,
  onOpen,
  onDelete,
}: SavedRowProps<Item>): ReactElement {
  const { title, subtitle, body, description, image, icon, iconColor, leading, trailing, timestamp, href } =
    getContent(record);
  const { isNarrow, isWide } = useBreakpoints();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwipedRef = useRef(false);
  const hasDescription = isWide && isSelected === undefined && description !== undefined && body === undefined;
  const hasChevron = href !== undefined && isSelected === undefined && !hasDeleteButton;

  function openSource(): void {
    if (!isSwipedRef.current) onOpen(record);
  }

  async function completeSwipe(): Promise<void> {
    await onDelete(record);
    swipeableRef.current?.close();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      rightThreshold={DELETE_DISTANCE}
      overshootRight={false}
      renderRightActions={renderDeleteUnderlay}
      onSwipeableOpenStartDrag={() => (isSwipedRef.current = true)}
      onSwipeableClose={() => (isSwipedRef.current = false)}
      onSwipeableWillOpen={completeSwipe}
      containerStyle={styles.swipeable}
      childrenContainerStyle={[styles.card, isSelected && styles.selectedCard]}
    >
      <PressableSurface
        accessibilityState={{ selected: isSelected }}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => onDelete(record)}
        onPress={openSource}
        style={styles.content}
      >
        <View style={styles.summary}>
          {image !== undefined && <RowThumbnail source={image} />}
          {icon && !(isNarrow && trailing) && <IconTile icon={icon} color={iconColor} isLarge />}
          {leading}
          <View style={styles.details}>
            <View style={styles.text}>
              <Text variant="bodyMedium">{title}</Text>
              {subtitle !== undefined && (
                <Text variant="caption" color={colors.textSecondary}>
                  {subtitle}
                </Text>
              )}
              <Text variant="caption" color={colors.textTertiary}>
                {formatTimestamp(timestamp)}
              </Text>
            </View>
            {trailing}
          </View>
          {hasDescription && (
            <Text
              variant="caption"
              color={colors.textSecondary}
              numberOfLines={EXCERPT_LINE_COUNT}
              style={styles.description}
            >
              {description}
            </Text>
          )}
          {hasChevron && <Icon icon={ChevronRight} size="sm" color={colors.textTertiary} />}
        </View>
        {body !== undefined && (
          <Text color={colors.textSecondary} numberOfLines={href === undefined ? undefined : EXCERPT_LINE_COUNT}>
            {body}
          </Text>
        )}
      </PressableSurface>
      {hasDeleteButton && (
        <IconButton
          icon={Trash}
          label={`Delete ${title}`}
          variant="filled"
          color={colors.danger}
          onPress={() => onDelete(record)}
          style={styles.deleteButton}
        />
      )}
    </ReanimatedSwipeable>
  );
}

function renderDeleteUnderlay(): ReactElement {
  return (
    <View aria-hidden style={styles.underlay}>
      <Icon icon={Trash} size="lg" color={colors.background} />
    </View>
  );
}

const styles = StyleSheet.create({
  swipeable: { borderRadius: radii.card },
  card: {
    flexDirection: 'row',
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selectedCard: { borderColor: colors.borderStrong, backgroundColor: colors.surfaceRaised },
  content: { flex: 1, gap: spacing.md, padding: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  // At large text sizes, `trailing` wraps below the text.
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  text: { flexGrow: 1, flexBasis: '62%' },
  description: { flex: 1.2 },
  deleteButton: { alignSelf: 'center', marginRight: spacing.xs },
  underlay: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    backgroundColor: colors.danger,
  },
});
