import { FlashList, type FlashListRef, type ListRenderItemInfo } from "@shopify/flash-list";
import { createContext, type ReactNode, type RefObject, use, useRef, useState } from "react";
import { type LayoutChangeEvent, View, type ViewProps } from "react-native";

import type { PagedQuery } from "@/lib/api/useApiPages";
import type { Query } from "@/lib/api/useApiQuery";
import { createStyles } from "@/styles/theme";
import { radius, space } from "@/styles/tokens";

import { Deferred } from "./Deferred";
import { FreshnessBanner } from "./FreshnessBanner";
import { Overline } from "./Overline";
import { QueryView } from "./QueryView";
import { ScreenFooter } from "./ScreenFooter";
import { SkeletonList } from "./Skeleton";
import { Stack } from "./Stack";
import { useRefreshControl } from "./useRefreshControl";
import { useScreenInsets } from "./useScreenInsets";

interface ListScreenProps<Item> {
  query: Query<Item[]> & Partial<PagedQuery<Item>>;
  /** The queries of `header`. Pulling to refresh reloads them with `query`. */
  otherQueries?: Query<unknown>[];
  getKey: (item: Item) => string;
  /** Returns a `ListRow`; the list draws the card around it. */
  renderItem: (item: Item) => ReactNode;
  /** Consecutive items with the same title share a card, such as one day's statement lines. */
  getGroupTitle?: (item: Item) => string;
  /** Limits the rows of the first frame, which FlashList measures before it shows any. */
  initialRowCount?: number;
  header?: ReactNode;
  empty: ReactNode;
  footer?: ReactNode;
}

type ListRef = RefObject<Pick<FlashListRef<unknown>, "getLayout"> | null>;

const ListRefContext = createContext<ListRef>({ current: null });

/**
 * Drops a layout event that arrives after the list has shrunk below `index`.
 * FlashList's `onLayout` throws "index out of bounds" for it (Shopify/flash-list#2291).
 */
function CellContainer({ index, onLayout, ...props }: ViewProps & { index: number }) {
  const listRef = use(ListRefContext);
  function handleLayout(event: LayoutChangeEvent) {
    if (listRef.current?.getLayout(index)) onLayout?.(event);
  }
  return <View {...props} onLayout={handleLayout} />;
}

/** A screen that is one long list. Only the visible rows are mounted. */
export function ListScreen<Item>({
  query,
  otherQueries = [],
  getKey,
  renderItem,
  getGroupTitle,
  initialRowCount = 4,
  header,
  empty,
  footer,
}: ListScreenProps<Item>) {
  const styles = useStyles();
  const insets = useScreenInsets();
  const queries = [query, ...otherQueries];
  const refreshControl = useRefreshControl(queries);
  const listRef = useRef<FlashListRef<Item>>(null);
  const [showsAllRows, setShowsAllRows] = useState(false);
  const items = query.data ?? [];
  const canLoadMore = query.hasMore && showsAllRows;

  // Titles are computed for the mounted rows alone, so a render costs the same at any list length.
  function renderCell({ item, index }: ListRenderItemInfo<Item>) {
    const title = getGroupTitle?.(item);
    const isInGroup = (other: Item | undefined) =>
      other !== undefined && getGroupTitle?.(other) === title;
    const isFirst = !isInGroup(items[index - 1]);
    const isLast = !isInGroup(items[index + 1]);
    return (
      <View style={isLast && styles.groupEnd}>
        {isFirst && title !== undefined && (
          <Overline role="heading" style={styles.groupTitle}>
            {title}
          </Overline>
        )}
        <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell]}>
          {renderItem(item)}
        </View>
      </View>
    );
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <ListRefContext value={listRef}>
        <FlashList
          ref={listRef}
          CellRendererComponent={CellContainer}
          data={showsAllRows ? items : items.slice(0, initialRowCount)}
          keyExtractor={getKey}
          // A pooled cell can keep an index past the end of `data` when `data` shrinks, and
          // FlashList then throws during render.
          maxItemsInRecyclePool={0}
          renderItem={renderCell}
          onEndReached={canLoadMore ? query.loadMore : undefined}
          maintainVisibleContentPosition={{ disabled: true }}
          refreshControl={refreshControl}
          contentInsetAdjustmentBehavior="automatic"
          automaticallyAdjustKeyboardInsets
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{
            paddingHorizontal: space.screen,
            paddingBottom: footer ? 0 : insets.scrollBottom,
          }}
          ListHeaderComponent={
            <Stack gap="lg" style={styles.header}>
              <FreshnessBanner queries={queries} />
              {header}
              {/* Adds the gap above the first row, if the banner or `header` is rendered. */}
              <View />
            </Stack>
          }
          ListEmptyComponent={<QueryView query={query}>{() => empty}</QueryView>}
          ListFooterComponent={canLoadMore && !query.error ? <SkeletonList rowCount={1} /> : null}
        />
      </ListRefContext>
      {/* Sets `showsAllRows` in an effect. `data` itself must not be a deferred value, because
          FlashList mutates its own state during render. */}
      <Deferred onMount={() => setShowsAllRows(true)} />
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { paddingTop: space.md },
  groupTitle: { paddingTop: space.xs, paddingBottom: space.sm },
  groupEnd: { paddingBottom: space.lg },
  cell: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  firstCell: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastCell: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
