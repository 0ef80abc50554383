import { useNavigation } from "expo-router";
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation";
import { useRef, useState } from "react";
import { Keyboard } from "react-native";
import { useLeaveScreen } from "@/hooks/useLeaveScreen";
import { DiscardDialog } from "./DiscardDialog";

/**
 * Asks before the user leaves a screen with unsaved input. Render `discardDialog` in the screen,
 * and call `leaveScreen` after a save, which leaves without asking.
 */
export function useDiscardGuard(hasUnsavedInput: boolean) {
  const navigation = useNavigation();
  const leaveIfFocused = useLeaveScreen();
  const isLeaveAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    Keyboard.dismiss();
    if (isLeaveAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function leaveScreen(navigate?: () => void) {
    isLeaveAllowed.current = true;
    leaveIfFocused(navigate);
  }

  const discardDialog = blockedAction && (
    <DiscardDialog
      onCancel={() => setBlockedAction(null)}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
    />
  );

  return { discardDialog, leaveScreen };
}
