import { useState, type PropsWithChildren, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { radius, spacing } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";
import { Divider } from "./Card";
import { DiscardDialog } from "./DiscardDialog";
import { FormScrollView } from "./FormScrollView";
import { IconButton } from "./IconButton";
import { Overlay } from "./Overlay";
import { SlideIn } from "./SlideIn";
import { Text } from "./Text";

interface BottomSheetProps extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  /** Asks before the user closes the sheet. */
  hasUnsavedInput?: boolean;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  /** Turn off for edge-to-edge rows. */
  isPadded?: boolean;
}

/** To open a dialog over a sheet, render it among the sheet's children, as iOS requires. */
export function BottomSheet({
  isVisible,
  title,
  onClose,
  hasUnsavedInput = false,
  footer,
  isPadded = true,
  children,
}: BottomSheetProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose() {
    if (hasUnsavedInput) setIsConfirmingDiscard(true);
    else onClose();
  }

  function discardInput() {
    setIsConfirmingDiscard(false);
    onClose();
  }

  // The dialog replaces the sheet, because iOS cannot dismiss two nested modals at once.
  if (isConfirmingDiscard) {
    return (
      <DiscardDialog onConfirm={discardInput} onCancel={() => setIsConfirmingDiscard(false)} />
    );
  }
  return (
    <Overlay isVisible={isVisible} label={title} alignment="flex-end" onClose={requestClose}>
      <SlideIn
        style={[
          styles.sheet,
          { backgroundColor: colors.surface, paddingBottom: insets.bottom + spacing.sm },
        ]}
      >
        <View style={styles.header}>
          <Text role="heading" variant="heading" style={styles.title}>
            {title}
          </Text>
          <IconButton
            icon="close"
            label={t("common.close")}
            color="textMuted"
            onPress={requestClose}
          />
        </View>
        <Divider />
        <FormScrollView contentContainerStyle={isPadded && styles.paddedContent}>
          {children}
        </FormScrollView>
        {footer !== undefined && <View style={styles.footer}>{footer}</View>}
      </SlideIn>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: { flexShrink: 1, borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  header: {
    flexDirection: "row",
    alignItems: "center",
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
  title: { flex: 1 },
  paddedContent: { gap: spacing.lg, padding: spacing.lg },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
