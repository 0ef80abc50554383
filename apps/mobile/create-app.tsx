import { NotoSansJP_400Regular } from "@expo-google-fonts/noto-sans-jp/400Regular";
import { NotoSansJP_600SemiBold } from "@expo-google-fonts/noto-sans-jp/600SemiBold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState } from "react";
import { Provider as StoreProvider } from "react-redux";
import { RuntimeContext } from "@/context/runtime";
import { TranslationProvider } from "@/context/TranslationProvider";
import { subscribeQueriesToDeviceEvents } from "@/lib/device-events";
import { createRuntime } from "@/lib/runtime";
import type { AppServices } from "@/lib/services";
import { routeModules } from "@/route-modules";

/** Builds the app around `services`. An entry point registers the returned `Root`. */
export function createApp(services: AppServices) {
  // The root layout hides the splash screen, once the first screen is mounted.
  void SplashScreen.preventAutoHideAsync();
  subscribeQueriesToDeviceEvents();
  const runtime = createRuntime(services);

  function Root() {
    const [areFontsLoaded, fontError] = useFonts({
      NotoSansJP_400Regular,
      NotoSansJP_600SemiBold,
      ...Ionicons.font,
    });
    const [isRestored, setIsRestored] = useState(false);
    const isReady = isRestored && (areFontsLoaded || fontError !== null);

    useEffect(() => {
      void runtime.restoration.then(() => setIsRestored(true));
    }, []);

    if (!isReady) return null;
    return (
      <RuntimeContext value={runtime}>
        <StoreProvider store={runtime.store}>
          <QueryClientProvider client={runtime.queryClient}>
            <TranslationProvider>
              <ExpoRoot context={routeModules} />
            </TranslationProvider>
          </QueryClientProvider>
        </StoreProvider>
      </RuntimeContext>
    );
  }

  return { Root, runtime };
}
