import type { PropsWithChildren } from "react";
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { spacing } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

interface OverlayProps extends PropsWithChildren {
  isVisible: boolean;
  label: string;
  alignment: "center" | "flex-end";
  /** Called by the backdrop, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
}

/** The modal layer under sheets and dialogs. */
export function Overlay({ isVisible, label, alignment, onClose, children }: OverlayProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  // No exit animation: iOS cannot present a modal while another is being dismissed.
  if (!isVisible) return null;
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, { backgroundColor: colors.backdrop }]}
      >
        <View
          onAccessibilityEscape={onClose}
          style={[styles.fill, { justifyContent: alignment, paddingTop: insets.top + spacing.xl }]}
        >
          {children}
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            style={[StyleSheet.absoluteFill, styles.backdrop]}
          />
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, backdrop: { zIndex: -1 } });
