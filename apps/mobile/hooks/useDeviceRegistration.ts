import { useMutation } from "@tanstack/react-query";
import type { PushDevice } from "@tsuzuri/shared";
import { useEffect } from "react";
import { useApi, useServices } from "@/context/runtime";
import { useAppDispatch, useAppSelector } from "@/store";
import { deviceRegistered } from "@/store/notifications";
import { useAlertSettings } from "./useAlertSettings";
import { useForegroundCount } from "./useForegroundCount";
import { useIsOnline } from "./useIsOnline";
import { useNotificationPermission } from "./useNotificationPermission";

/**
 * While push is on and permitted, sends the token to the server at launch and when it changes.
 * Repeating that on reconnection and on each return to the foreground covers a failed attempt.
 */
export function useDeviceRegistration(): void {
  const api = useApi();
  const { push } = useServices();
  const dispatch = useAppDispatch();
  const previousToken = useAppSelector((state) => state.notifications.registeredToken);
  const isPushOn = useAlertSettings().data?.newTxPush === true;
  const { permission } = useNotificationPermission();
  const isOnline = useIsOnline();
  const foregroundCount = useForegroundCount();
  const shouldRegister = isPushOn && permission === "granted" && isOnline;

  const { mutate: registerDevice } = useMutation({
    async mutationFn(changedDevice: PushDevice | null) {
      const device = changedDevice ?? (await push.registerDevice());
      await api.registerDevice({ body: { ...device, previousToken } });
      dispatch(deviceRegistered(device.token));
    },
  });

  useEffect(() => {
    if (!shouldRegister) return;
    registerDevice(null);
    return push.onTokenChange((device) => registerDevice(device));
  }, [shouldRegister, foregroundCount, push, registerDevice]);
}
