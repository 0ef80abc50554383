import { useIsFocused } from "expo-router";
import { type PropsWithChildren, type ReactNode } from "react";
import { KeyboardAvoidingView, RefreshControl, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { sizes, spacing } from "@/constants/theme";
import { useAndroidBack } from "@/hooks/useAndroidBack";
import { useColors } from "@/hooks/useColors";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";
import { ConnectionNotice } from "./ConnectionNotice";
import { FormScrollView } from "./FormScrollView";
import { ScreenHeader } from "./ScreenHeader";

export interface ScreenProps extends PropsWithChildren {
  /** Without a title the screen has no header. */
  title?: string;
  headerActions?: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** Turn off when the content scrolls by itself, such as a FlashList. Padding goes with it. */
  isScrollable?: boolean;
  /** Enables pull-to-refresh. The spinner shows until the promise settles. */
  onRefresh?: () => Promise<unknown>;
  /** For a later step of a form. The header's and Android's back buttons call it. */
  onBack?: () => void;
  /** Set by `TabScreen`. */
  isTab?: boolean;
}

export function Screen({
  title,
  headerActions,
  footer,
  isScrollable = true,
  onRefresh,
  onBack,
  isTab = false,
  children,
}: ScreenProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const refreshProps = usePullToRefresh(async () => onRefresh?.());
  const hasFooter = Boolean(footer);
  // The tab bar already covers the bottom inset.
  const bottomInset = isTab ? 0 : insets.bottom;
  const contentInset = hasFooter ? 0 : bottomInset;
  const scrollEndPadding = isTab ? sizes.floatingButtonClearance : spacing.lg + contentInset;

  useAndroidBack(onBack);

  const refreshControl = onRefresh && (
    <RefreshControl {...refreshProps} tintColor={colors.textMuted} />
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      {title === undefined ? (
        <View style={{ height: insets.top }} />
      ) : (
        <ScreenHeader
          title={title}
          hasBackButton={!isTab}
          onBack={onBack}
          actions={headerActions}
        />
      )}
      {isFocused && <ConnectionNotice />}
      {isScrollable ? (
        <FormScrollView
          refreshControl={refreshControl}
          style={styles.fill}
          contentContainerStyle={[styles.content, { paddingBottom: scrollEndPadding }]}
        >
          {children}
        </FormScrollView>
      ) : (
        <View style={[styles.fill, { paddingBottom: contentInset }]}>{children}</View>
      )}
      {hasFooter && (
        <View
          style={[
            styles.footer,
            {
              paddingBottom: spacing.md + bottomInset,
              backgroundColor: colors.surface,
              borderColor: colors.border,
            },
          ]}
        >
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
