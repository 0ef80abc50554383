import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider, Text } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";
import type { QueuedEntry } from "@/store/entry-queue";
import { UnsentEntryRow } from "./UnsentEntryRow";

/** The edge-to-edge group of unsent entries above the days of the ledger. */
export function UnsentEntryList({ items }: { items: QueuedEntry[] }) {
  const { t } = useTranslation();
  const colors = useColors();
  if (items.length === 0) return null;
  return (
    <>
      <Text role="heading" variant="label" style={styles.heading}>
        {t("entry.unsent.title")}
      </Text>
      <Divider />
      {items.map((item) => (
        <View key={item.entry.id} style={{ backgroundColor: colors.surface }}>
          <UnsentEntryRow item={item} />
          <Divider />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
