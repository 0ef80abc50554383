import { getLatestEntryDate, toMonth } from "@tsuzuri/shared";
import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { TabScreen } from "@/components/navigation/TabScreen";
import { ReviewPrompt } from "@/components/review/ReviewPrompt";
import { Divider, EmptyState, IconButton, MonthSelector } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useServices } from "@/context/runtime";
import { useColors } from "@/hooks/useColors";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import { useLedgerFilters } from "@/hooks/useLedgerFilters";
import { useToday } from "@/hooks/useToday";
import { hasActiveFilter, type LedgerFilters } from "@/lib/ledger-filters";
import { EmptyLedger } from "./EmptyLedger";
import { LedgerFilterChips } from "./LedgerFilterChips";
import { LedgerList } from "./LedgerList";
import { LedgerSearchBar } from "./LedgerSearchBar";
import { MonthTotals } from "./MonthTotals";

const SEARCH_DEBOUNCE_MS = 300;

const changeFilters = (changes: LedgerFilters) => router.setParams(changes);

/** The filters and the search mode are route parameters, so a link to the tab replaces them all. */
export function TransactionsScreen() {
  const { t } = useTranslation();
  const colors = useColors();
  const { clock } = useServices();
  const today = useToday();
  const { month = toMonth(today), ...filters } = useLedgerFilters();
  const isSearching = useLocalSearchParams().mode === "search";
  const [searchText, setSearchText] = useState("");
  const searchQuery = useDebouncedValue(searchText.trim(), SEARCH_DEBOUNCE_MS) || undefined;

  function setMode(mode: "search" | undefined) {
    setSearchText("");
    router.setParams({ mode });
  }

  const header = (
    <>
      <View style={[styles.panel, { backgroundColor: colors.surface }]}>
        {!isSearching && (
          <>
            <MonthSelector
              month={month}
              maximumMonth={toMonth(getLatestEntryDate(clock.now()))}
              onChange={(selectedMonth) => changeFilters({ month: selectedMonth })}
            />
            <MonthTotals {...filters} month={month} />
          </>
        )}
        <LedgerFilterChips filters={filters} onChange={changeFilters} />
      </View>
      <Divider />
      {!isSearching && !hasActiveFilter(filters) && <ReviewPrompt />}
    </>
  );

  const empty = isSearching ? (
    <EmptyState
      icon="search-outline"
      title={t("ledger.empty.noMatchTitle")}
      message={searchQuery && t("ledger.empty.noSearchMatch")}
    />
  ) : (
    <EmptyLedger filters={filters} onChange={changeFilters} />
  );

  return (
    <TabScreen
      title={t("common.tabs.transactions")}
      isScrollable={false}
      headerActions={
        !isSearching && (
          <IconButton
            icon="search-outline"
            label={t("ledger.search.open")}
            onPress={() => setMode("search")}
          />
        )
      }
    >
      {isSearching && (
        <LedgerSearchBar
          text={searchText}
          onChangeText={setSearchText}
          onClose={() => setMode(undefined)}
        />
      )}
      <LedgerList
        query={isSearching ? { ...filters, q: searchQuery } : { ...filters, month }}
        header={header}
        empty={empty}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({ panel: { padding: spacing.xs } });
