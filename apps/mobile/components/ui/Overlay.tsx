import { useIsFocused } from "expo-router";
import { useEffect, useState, type PropsWithChildren } from "react";
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { spacing } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

/** iOS cannot present a modal until the one that it replaces has been dismissed. */
const IOS_PRESENTATION_DELAY_MS = 50;

interface OverlayModalProps extends PropsWithChildren {
  label: string;
  alignment: "center" | "flex-end";
  /** Called by the backdrop, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
}

function OverlayModal({ label, alignment, onClose, children }: OverlayModalProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [isPresented, setIsPresented] = useState(Platform.OS !== "ios");

  useEffect(() => {
    if (isPresented) return;
    const timer = setTimeout(() => setIsPresented(true), IOS_PRESENTATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isPresented]);

  // A tap that is meant to hide the keyboard must not discard the typed text.
  function handleBackdropPress() {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else onClose();
  }

  return (
    <Modal
      aria-label={label}
      visible={isPresented}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.fill, { backgroundColor: colors.backdrop }]}
      >
        <View
          // View flattening would put the backdrop behind the dimmed view, where no touch reaches it.
          collapsable={false}
          onAccessibilityEscape={onClose}
          style={[styles.fill, { justifyContent: alignment, paddingTop: insets.top + spacing.xl }]}
        >
          {children}
          <Pressable
            aria-hidden
            testID="backdrop"
            tabIndex={-1}
            onPress={handleBackdropPress}
            style={[StyleSheet.absoluteFill, styles.backdrop]}
          />
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** The modal layer under sheets and dialogs. Its content must include the bottom safe-area inset. */
export function Overlay({ isVisible, ...props }: OverlayModalProps & { isVisible: boolean }) {
  // A modal covers the whole navigator, including a screen that a link or a push opens later.
  const isScreenFocused = useIsFocused();
  return isVisible && isScreenFocused ? <OverlayModal {...props} /> : null;
}

const styles = StyleSheet.create({ fill: { flex: 1 }, backdrop: { zIndex: -1 } });
