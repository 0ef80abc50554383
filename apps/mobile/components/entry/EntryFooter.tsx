import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, ErrorBanner } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useIsKeyboardVisible } from "@/hooks/useIsKeyboardVisible";

interface EntryFooterProps {
  keypad: ReactNode;
  /** Puts Save beside the keypad instead of below it. */
  isCompact: boolean;
  canSave: boolean;
  error: unknown;
  onSave: () => void;
}

export function EntryFooter({ keypad, isCompact, canSave, error, onSave }: EntryFooterProps) {
  const { t } = useTranslation();
  const isKeypadVisible = !useIsKeyboardVisible();
  const isRow = isCompact && isKeypadVisible;
  return (
    <>
      <ErrorBanner error={error} />
      <View style={[styles.controls, isRow && styles.row]}>
        {isKeypadVisible && <View style={isRow && styles.fill}>{keypad}</View>}
        <Button label={t("common.save")} isDisabled={!canSave} onPress={onSave} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm },
  row: { flexDirection: "row" },
  fill: { flex: 1 },
});
