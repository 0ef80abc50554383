import { FlashList, type FlashListRef, type ListRenderItemInfo } from "@shopify/flash-list";
import { useScrollToTop } from "expo-router";
import { useEffect, useMemo, useRef, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSyncAccounts } from "@/components/accounts/useSyncAccounts";
import { UnsentEntryList } from "@/components/entry/UnsentEntryList";
import { useUnsentEntries } from "@/components/entry/useUnsentEntries";
import { Divider, QueryContent, ShowMoreButton } from "@/components/ui";
import { sizes, spacing } from "@/constants/theme";
import { useAccounts } from "@/hooks/useAccounts";
import { useTransactionPages } from "@/hooks/useTransactions";
import type { LedgerFilters } from "@/lib/ledger-filters";
import { buildLedgerList, type LedgerListItem } from "@/lib/ledger-list";
import { DayHeading } from "./DayHeading";
import {
  HiddenHistoryBanner,
  isHistoryLocked,
  LockedMonthNotice,
  useIsMonthLocked,
} from "./HistoryLimit";
import { LedgerRow } from "./LedgerRow";

interface LedgerListProps {
  query: LedgerFilters & { q?: string };
  /** Scrolls with the rows, and stays while they load. */
  header: ReactNode;
  empty: ReactNode;
}

function renderItem({ item, target }: ListRenderItemInfo<LedgerListItem>) {
  if (item.type === "transaction") return <LedgerRow transaction={item.transaction} />;
  return <DayHeading day={item} isStickyCopy={target === "StickyHeader"} />;
}

const getItemKey = (item: LedgerListItem) =>
  item.type === "day" ? item.date : item.transaction.id;
const getItemType = (item: LedgerListItem) => item.type;

export function LedgerList({ query, header, empty }: LedgerListProps) {
  const listRef = useRef<FlashListRef<LedgerListItem>>(null);
  const accounts = useAccounts().data?.items ?? [];
  const { syncAccounts } = useSyncAccounts();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const pagesQuery = useTransactionPages(query);
  const { hasNextPage, isFetching, fetchNextPage } = pagesQuery;
  // After a downgrade, the cache can still hold a month that the server now refuses.
  const isLocked = useIsMonthLocked(query.month) || isHistoryLocked(pagesQuery.error);
  const pages = isLocked ? undefined : pagesQuery.data?.pages;
  const hiddenBefore = pages?.[0]?.hiddenBefore;
  const transactions = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);
  const unsentEntries = useUnsentEntries(transactions);
  const { items, dayIndices } = useMemo(
    () => buildLedgerList(transactions, { hasNextPage }),
    [transactions, hasNextPage],
  );

  const queryHash = JSON.stringify(query);
  useEffect(() => listRef.current?.scrollToTop(), [queryHash]);
  useScrollToTop(listRef);

  function loadNextPage() {
    if (hasNextPage && !isFetching) void fetchNextPage();
  }

  function refreshList() {
    setIsRefreshing(true);
    void syncAccounts(accounts).finally(() => setIsRefreshing(false));
  }

  const historyBanner = hiddenBefore && (
    <View style={styles.notice}>
      <HiddenHistoryBanner hiddenBefore={hiddenBefore} />
    </View>
  );

  return (
    <FlashList
      ref={listRef}
      testID="ledger-list"
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      stickyHeaderIndices={dayIndices}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshing={isRefreshing}
      onRefresh={refreshList}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        <>
          {header}
          <UnsentEntryList items={unsentEntries} />
          {query.month !== undefined && historyBanner}
        </>
      }
      ListEmptyComponent={
        <View style={styles.notice}>
          {isLocked ? (
            <LockedMonthNotice />
          ) : (
            <QueryContent query={pagesQuery}>
              {() => unsentEntries.length === 0 && empty}
            </QueryContent>
          )}
        </View>
      }
      ListFooterComponent={
        <>
          {!isLocked && <ShowMoreButton query={pagesQuery} />}
          {!hasNextPage && query.month === undefined && historyBanner}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: sizes.floatingButtonClearance },
  notice: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
