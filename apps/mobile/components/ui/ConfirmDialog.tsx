import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { radius, spacing } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";
import { ErrorBanner } from "./Banner";
import { Button } from "./Button";
import { FormScrollView } from "./FormScrollView";
import { Overlay } from "./Overlay";
import { SlideIn } from "./SlideIn";
import { Text } from "./Text";

interface ConfirmDialogProps extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** The failure of the confirmed action, shown inside the dialog. */
  error?: unknown;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  isDestructive = false,
  isLoading = false,
  error,
  children,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const marginBottom = useSafeAreaInsets().bottom + spacing.xl;
  return (
    <Overlay isVisible={isVisible} label={title} alignment="center" onClose={onCancel}>
      <SlideIn style={[styles.dialog, { backgroundColor: colors.surface, marginBottom }]}>
        <FormScrollView contentContainerStyle={styles.content}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {message !== undefined && <Text color="textMuted">{message}</Text>}
          {children}
          <ErrorBanner error={error} />
          <View style={styles.buttons}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? "danger" : "primary"}
              isLoading={isLoading}
              onPress={onConfirm}
            />
            <Button
              label={cancelLabel ?? t("common.cancel")}
              variant="secondary"
              onPress={onCancel}
            />
          </View>
        </FormScrollView>
      </SlideIn>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    marginHorizontal: spacing.xl,
    borderRadius: radius.sheet,
  },
  content: { gap: spacing.md, padding: spacing.xl },
  buttons: { gap: spacing.sm, marginTop: spacing.sm },
});
