import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement, type ReactNode, type Ref, useImperativeHandle } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import type { PagedQuery } from '@/api/use-paged-query';
import { getShownData, QueryState } from '@/components/states/QueryState';
import { StaleDataBanner } from '@/components/states/StaleDataBanner';
import { StateView, type StateViewProps } from '@/components/states/StateView';
import { Divider } from '@/components/ui/Divider';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { createThemedStyles } from '@/theme/theme';
import { radii, spacing } from '@/theme/tokens';
import { ListEnd } from './ListEnd';
import { useScreenInsets } from './screen-insets';
import { useRefreshControl, type RefreshableQuery } from './use-refresh';
import { useViewability } from './use-viewability';

// Each cell carries half of the gap between columns.
const CELL_PADDING = spacing.md / 2;
const PLACEHOLDER_HEIGHT_RATIO = 0.52;

export interface PagedListHandle {
  scrollToEnd(): void;
}

export interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  /** Cells are recycled: state inside one must be keyed by the item's id. */
  renderItem: (item: Item, index: number) => ReactElement;
  /** The empty state, or an element for a list that is only a part of its screen. */
  empty: StateViewProps | ReactElement;
  /** Shown above the items in every state. */
  header?: ReactNode;
  skeleton?: ReactNode;
  /** Replaces the full-size error and offline states, for a list that is only a part of its screen. */
  renderError?: (error: Error) => ReactElement;
  /** Draws the items as the rows of one card. */
  isGrouped?: boolean;
  /** With `isGrouped`, adjacent items with the same title share a card below that title. */
  getGroupTitle?: (item: Item) => string;
  columnCount?: number;
  getItemType?: (item: Item) => string;
  /** Set when the screen has a text input that the keyboard would otherwise cover rows for. */
  isKeyboardAware?: boolean;
  /** The header's queries, reloaded together with the list. */
  otherQueries?: RefreshableQuery[];
  /** Called with the items that have stayed on screen for a moment. An item can be passed more than once. */
  onItemsSeen?: (items: Item[]) => void;
  ref?: Ref<PagedListHandle>;
}

/** A screen's body for a paged query, with its loading, empty, error, offline, refreshing, next-page and end states. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
  skeleton,
  renderError,
  isGrouped,
  getGroupTitle,
  columnCount,
  getItemType,
  isKeyboardAware,
  otherQueries = [],
  onItemsSeen,
  ref,
}: PagedListProps<Item>) {
  const styles = useStyles();
  const insets = useScreenInsets();
  const windowHeight = useWindowDimensions().height;
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  useImperativeHandle(ref, () => ({ scrollToEnd: () => listRef.current?.scrollToEnd() }));
  // Returning to a list that was scrolled past its first page must not cut it short.
  const refreshControl = useRefreshControl([
    { refetch: query.refetch, isStale: query.isStale && query.pageCount <= 1 },
    ...otherQueries,
  ]);
  const items = getShownData(query);
  const viewabilityProps = useViewability(items, onItemsSeen);

  function renderCell({ item, index }: { item: Item; index: number }) {
    if (!isGrouped) {
      return <View style={styles.cell}>{renderItem(item, index)}</View>;
    }
    const groupTitle = getGroupTitle?.(item);
    const isInGroup = (otherItem?: Item) => otherItem && getGroupTitle?.(otherItem) === groupTitle;
    const isFirst = !isInGroup(items?.[index - 1]);
    const isLast = !isInGroup(items?.[index + 1]);
    return (
      <>
        {isFirst && groupTitle ? (
          <View style={[styles.groupTitle, index > 0 && styles.laterGroupTitle]}>
            <SectionHeader title={groupTitle} />
          </View>
        ) : null}
        <View
          style={[styles.groupedCell, isFirst && styles.firstGroupedCell, isLast && styles.lastGroupedCell]}
        >
          {renderItem(item, index)}
          {!isLast && <Divider inset={spacing.lg} />}
        </View>
      </>
    );
  }

  function renderPlaceholder() {
    if (items) {
      return 'title' in empty ? <StateView {...empty} /> : empty;
    }
    if (query.error && renderError) {
      return renderError(query.error);
    }
    return (
      <QueryState query={query} skeleton={skeleton}>
        {() => null}
      </QueryState>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderCell}
      keyExtractor={(item) => item.id}
      getItemType={getItemType}
      {...viewabilityProps}
      numColumns={columnCount}
      ListHeaderComponent={
        <View style={styles.header}>
          {items && (
            <StaleDataBanner
              error={query.isFetchNextPageError ? null : query.error}
              savedAt={query.dataUpdatedAt}
            />
          )}
          {header}
          <View />
        </View>
      }
      ListEmptyComponent={
        <View
          style={[
            styles.placeholder,
            'title' in empty && { minHeight: windowHeight * PLACEHOLDER_HEIGHT_RATIO },
          ]}
        >
          {renderPlaceholder()}
        </View>
      }
      ListFooterComponent={<ListEnd query={query} />}
      onEndReached={query.isFetchNextPageError ? undefined : query.loadNextPage}
      onEndReachedThreshold={1.5}
      // Otherwise the items that a refresh adds at the top stay above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      renderScrollComponent={isKeyboardAware ? KeyboardAwareScrollView : undefined}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{
        paddingHorizontal: spacing.lg - CELL_PADDING,
        paddingTop: insets.top,
        paddingBottom: insets.bottom,
      }}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The empty view at the header's end yields one gap below its content, and none when there is no content.
  header: { gap: spacing.md, paddingHorizontal: CELL_PADDING },
  placeholder: { paddingHorizontal: CELL_PADDING },
  cell: { flexGrow: 1, paddingHorizontal: CELL_PADDING, paddingBottom: spacing.md },
  groupTitle: { paddingHorizontal: CELL_PADDING, paddingBottom: spacing.md },
  laterGroupTitle: { paddingTop: spacing.lg },
  groupedCell: {
    marginHorizontal: CELL_PADDING,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstGroupedCell: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastGroupedCell: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
