import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { ToastProvider } from "@/components/ui";
import { useColors } from "@/hooks/useColors";
import { useAppSelector } from "@/store";
import { selectIsSignedIn } from "@/store/selectors";

export { CrashScreen as ErrorBoundary } from "@/components/navigation/CrashScreen";

export default function RootLayout() {
  const theme = useColorScheme() === "dark" ? DarkTheme : DefaultTheme;
  const { background } = useColors();
  const isSignedIn = useAppSelector(selectIsSignedIn);

  useEffect(() => SplashScreen.hide(), []);

  return (
    <GestureHandlerRootView>
      <ThemeProvider value={{ ...theme, colors: { ...theme.colors, background } }}>
        <StatusBar style="auto" />
        <ToastProvider>
          <Stack screenOptions={{ headerShown: false, animation: "fade" }}>
            <Stack.Protected guard={isSignedIn}>
              <Stack.Screen name="(app)" />
            </Stack.Protected>
            <Stack.Protected guard={!isSignedIn}>
              <Stack.Screen name="(auth)" />
            </Stack.Protected>
          </Stack>
        </ToastProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
