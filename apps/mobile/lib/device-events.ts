import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";

/** Makes queries pause offline, and refetch on reconnection and on return to the foreground. */
export function subscribeQueriesToDeviceEvents(): void {
  // The default reachability check contacts a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener("change", (status) => {
      const isActive = status === "active";
      // iOS does not report a change of connectivity that happened in the background.
      if (isActive) void NetInfo.refresh();
      setFocused(isActive);
    });
    return () => subscription.remove();
  });
}
