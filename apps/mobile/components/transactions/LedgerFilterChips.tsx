import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { InstitutionIcon } from "@/components/accounts/InstitutionIcon";
import { CategoryIcon } from "@/components/categories/CategoryIcon";
import { GroupFilterChip } from "@/components/groups/GroupFilterChip";
import { IconButton } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useAccounts } from "@/hooks/useAccounts";
import { useCategories } from "@/hooks/useCategories";
import { CLEARED_FILTERS, hasActiveFilter, type LedgerFilters } from "@/lib/ledger-filters";
import { FilterChip } from "./FilterChip";

interface LedgerFilterChipsProps {
  filters: LedgerFilters;
  onChange: (changes: LedgerFilters) => void;
}

export function LedgerFilterChips({ filters, onChange }: LedgerFilterChipsProps) {
  const { t } = useTranslation();
  const accounts = useAccounts().data?.items ?? [];
  const { listTopLevelCategories, getCategoryName } = useCategories();
  return (
    <View style={styles.chips}>
      <FilterChip
        label={t("ledger.filters.account")}
        allLabel={t("ledger.filters.allAccounts")}
        options={accounts.map((account) => ({
          value: account.id,
          label: account.displayName,
          leading: <InstitutionIcon type={account.institutionType} />,
        }))}
        value={filters.accountId}
        onChange={(accountId) => onChange({ accountId })}
      />
      <FilterChip
        label={t("categories.category")}
        allLabel={t("ledger.filters.allCategories")}
        options={listTopLevelCategories().map(({ id }) => ({
          value: id,
          label: getCategoryName(id),
          leading: <CategoryIcon categoryId={id} size={32} />,
        }))}
        value={filters.categoryId}
        onChange={(categoryId) => onChange({ categoryId })}
      />
      <GroupFilterChip value={filters.groupId} onChange={(groupId) => onChange({ groupId })} />
      {hasActiveFilter(filters) && (
        <IconButton
          icon="close-circle"
          color="textMuted"
          label={t("ledger.filters.clear")}
          onPress={() => onChange(CLEARED_FILTERS)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Wraps instead of scrolling, so that an active filter is never out of view.
  chips: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
  },
});
