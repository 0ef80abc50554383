import { useLocalSearchParams } from "expo-router";
import { ledgerFiltersSchema, type LedgerFilters } from "@/lib/ledger-filters";
import { useAccounts } from "./useAccounts";
import { useCategoriesQuery } from "./useCategories";
import { useGroups } from "./useGroups";

/** Keeps `id` while `list` is loading. */
function dropUnknownId(id: string | undefined, list: { items: { id: string }[] } | undefined) {
  return list === undefined || list.items.some((item) => item.id === id) ? id : undefined;
}

/** The filters in the route's parameters, without any account, category or group since deleted. */
export function useLedgerFilters(): LedgerFilters {
  const filters = ledgerFiltersSchema.parse(useLocalSearchParams());
  return {
    month: filters.month,
    accountId: dropUnknownId(filters.accountId, useAccounts().data),
    categoryId: dropUnknownId(filters.categoryId, useCategoriesQuery().data),
    groupId: dropUnknownId(filters.groupId, useGroups().data),
  };
}
