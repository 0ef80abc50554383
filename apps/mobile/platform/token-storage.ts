import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";
import type { TokenStorage } from "@/lib/services";

const SESSION_KEY = "tsuzuri.session";
/** The iOS keychain outlives an uninstall. This marker does not, so a reinstall starts signed out. */
const INSTALL_MARKER_KEY = "tsuzuri.installed";
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const tokenStorage: TokenStorage = {
  async read() {
    const isFreshInstall = (await AsyncStorage.getItem(INSTALL_MARKER_KEY)) === null;
    return isFreshInstall ? null : SecureStore.getItemAsync(SESSION_KEY, OPTIONS);
  },
  async write(value) {
    await SecureStore.setItemAsync(SESSION_KEY, value, OPTIONS);
    await AsyncStorage.setItem(INSTALL_MARKER_KEY, "true");
  },
  remove: () => SecureStore.deleteItemAsync(SESSION_KEY, OPTIONS),
};
