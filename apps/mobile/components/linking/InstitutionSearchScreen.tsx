import { FlashList, type FlashListRef } from "@shopify/flash-list";
import {
  groupDigits,
  MAX_INSTITUTION_QUERY_LENGTH,
  type Institution,
  type InstitutionType,
} from "@tsuzuri/shared";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { INSTITUTION_TYPES } from "@/components/accounts/institution-types";
import {
  Chip,
  ChipRow,
  Divider,
  EmptyState,
  QueryContent,
  Screen,
  SearchField,
  Text,
} from "@/components/ui";
import { spacing } from "@/constants/theme";
import { loadNextPage } from "@/lib/pagination";
import { InstitutionRow } from "./InstitutionRow";
import { useInstitutionSearch } from "./useInstitutionSearch";

export function InstitutionSearchScreen() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const [selectedType, setSelectedType] = useState<InstitutionType>();
  const searchQuery = useInstitutionSearch(searchText, selectedType);
  const listRef = useRef<FlashListRef<Institution>>(null);
  const total = searchQuery.data?.pages[0]?.total ?? 0;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchText, selectedType]);

  return (
    <Screen title={t("accounts.add")} isScrollable={false}>
      <View style={styles.controls}>
        <SearchField
          label={t("linking.search.label")}
          placeholder={t("linking.search.placeholder")}
          maxLength={MAX_INSTITUTION_QUERY_LENGTH}
          value={searchText}
          onChangeText={setSearchText}
        />
        <ChipRow>
          {[undefined, ...INSTITUTION_TYPES].map((type) => (
            <Chip
              key={type ?? "all"}
              role="radio"
              label={type ? t(`accounts.types.${type}`) : t("linking.search.allTypes")}
              isSelected={type === selectedType}
              onPress={() => setSelectedType(type)}
            />
          ))}
        </ChipRow>
      </View>
      <QueryContent
        query={searchQuery}
        fallbackStyle={styles.fallback}
        isEmpty={() => total === 0}
        empty={
          <EmptyState
            icon="search"
            tone="neutral"
            title={t("linking.search.emptyTitle")}
            message={t("linking.search.emptyMessage")}
            action={
              selectedType && {
                label: t("linking.search.searchAllTypes"),
                onPress: () => setSelectedType(undefined),
              }
            }
          />
        }
      >
        {({ pages }) => (
          <FlashList
            ref={listRef}
            data={pages.flatMap((page) => page.items)}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <InstitutionRow institution={item} />}
            ItemSeparatorComponent={Divider}
            ListHeaderComponent={
              <Text aria-live="polite" variant="label" color="textMuted" style={styles.count}>
                {t("linking.search.resultCount", { count: total, total: groupDigits(total) })}
              </Text>
            }
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            onEndReached={() => loadNextPage(searchQuery)}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  count: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  fallback: { padding: spacing.lg },
});
