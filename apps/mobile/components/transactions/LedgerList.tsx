import { FlashList, type FlashListRef, type ListRenderItemInfo } from "@shopify/flash-list";
import { useScrollToTop } from "expo-router";
import { useEffect, useMemo, useRef, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSyncAccounts } from "@/components/accounts/useSyncAccounts";
import { UnsentEntryList } from "@/components/entry/UnsentEntryList";
import { useUnsentEntries } from "@/components/entry/useUnsentEntries";
import { Divider, QueryContent, ShowMoreButton } from "@/components/ui";
import { sizes, spacing } from "@/constants/theme";
import { useAccounts } from "@/hooks/useAccounts";
import { useIsMonthLocked } from "@/hooks/useIsMonthLocked";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";
import { useTransactionPages } from "@/hooks/useTransactions";
import type { LedgerFilters } from "@/lib/ledger-filters";
import { buildLedgerList, type LedgerListItem } from "@/lib/ledger-list";
import { loadNextPage } from "@/lib/pagination";
import { DayHeading } from "./DayHeading";
import { HiddenHistoryBanner, LockedMonthNotice } from "./HistoryLimit";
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
  const refreshProps = usePullToRefresh(() => syncAccounts(accounts));
  const pagesQuery = useTransactionPages(query);
  const { hasNextPage } = pagesQuery;
  const isLocked = useIsMonthLocked(query.month, pagesQuery.error);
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
      {...refreshProps}
      onEndReached={() => loadNextPage(pagesQuery)}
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
