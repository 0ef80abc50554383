import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
} from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { radius, sizes, spacing, type Tone } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";
import { useIsKeyboardVisible } from "@/hooks/useIsKeyboardVisible";
import { TONE_ICONS } from "./Banner";
import { Icon } from "./Icon";
import { SlideIn } from "./SlideIn";
import { Text } from "./Text";

const SUCCESS_DURATION_MS = 3_000;
const PROBLEM_DURATION_MS = 6_000;

type ShowToast = (message: string, tone?: Tone) => void;

const ToastContext = createContext<ShowToast | null>(null);

/** Returns `showToast(message, tone = "success")`. A toast outlives the screen that showed it. */
export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (showToast === null) throw new Error("ToastContext has no provider.");
  return showToast;
}

export function ToastProvider({ children }: PropsWithChildren) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const position = useIsKeyboardVisible()
    ? { top: insets.top + sizes.header + spacing.sm }
    : { bottom: insets.bottom + sizes.tabBar + sizes.floatingButtonClearance };
  const [toast, setToast] = useState<{ message: string; tone: Tone } | null>(null);
  const showToast = useCallback<ShowToast>(
    (message, tone = "success") => setToast({ message, tone }),
    [],
  );

  useEffect(() => {
    if (toast === null) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.tone === "success" ? SUCCESS_DURATION_MS : PROBLEM_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <SlideIn
          key={toast.message}
          role="status"
          style={[styles.toast, position, { backgroundColor: colors.text }]}
        >
          <Icon name={TONE_ICONS[toast.tone]} color="surface" />
          <Text variant="label" color="surface" style={styles.message}>
            {toast.message}
          </Text>
        </SlideIn>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: "absolute",
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.card,
    pointerEvents: "none",
  },
  message: { flex: 1 },
});
