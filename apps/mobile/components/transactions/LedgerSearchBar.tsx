import { MAX_SEARCH_LENGTH } from "@tsuzuri/shared";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, SearchField, Text } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useAndroidBack } from "@/hooks/useAndroidBack";
import { useColors } from "@/hooks/useColors";

interface LedgerSearchBarProps {
  text: string;
  onChangeText: (text: string) => void;
  onClose: () => void;
}

export function LedgerSearchBar({ text, onChangeText, onClose }: LedgerSearchBarProps) {
  const { t } = useTranslation();
  const colors = useColors();
  useAndroidBack(onClose);
  return (
    <View style={[styles.bar, { backgroundColor: colors.surface }]}>
      <View style={styles.field}>
        <SearchField
          autoFocus
          label={t("ledger.search.placeholder")}
          maxLength={MAX_SEARCH_LENGTH}
          value={text}
          onChangeText={onChangeText}
        />
        <Text variant="small" color="textMuted">
          {t("ledger.search.scope")}
        </Text>
      </View>
      <Button label={t("common.close")} variant="text" isCompact onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "flex-start",
    paddingTop: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  field: { flex: 1, gap: spacing.xs },
});
