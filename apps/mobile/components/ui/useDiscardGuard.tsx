import { useNavigation } from "expo-router";
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { ConfirmDialog } from "./ConfirmDialog";

/**
 * Asks before the user leaves a screen with unsaved input. Render `discardDialog` in the screen,
 * and call `allowLeave` before navigating away after a save.
 */
export function useDiscardGuard(hasUnsavedInput: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLeaveAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    Keyboard.dismiss();
    if (isLeaveAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  const allowLeave = () => {
    isLeaveAllowed.current = true;
  };

  const discardDialog = blockedAction && (
    <ConfirmDialog
      isVisible
      isDestructive
      title={t("common.discard.title")}
      message={t("common.discard.message")}
      confirmLabel={t("common.discard.confirm")}
      cancelLabel={t("common.discard.cancel")}
      onCancel={() => setBlockedAction(null)}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
    />
  );

  return { discardDialog, allowLeave };
}
