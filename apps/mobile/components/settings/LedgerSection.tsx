import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { ListCard, ListRow, Section } from "@/components/ui";

export function LedgerSection() {
  const { t } = useTranslation();
  return (
    <Section title={t("ledger.title")}>
      <ListCard>
        <ListRow
          icon="pricetags-outline"
          title={t("categories.title")}
          onPress={() => router.navigate("/categories")}
        />
        <ListRow
          icon="albums-outline"
          title={t("groups.title")}
          onPress={() => router.navigate("/groups")}
        />
      </ListCard>
    </Section>
  );
}
