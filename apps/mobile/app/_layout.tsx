import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { ToastProvider } from "@/components/ui";
import { useAppSelector } from "@/store";

export { CrashScreen as ErrorBoundary } from "@/components/navigation/CrashScreen";

export default function RootLayout() {
  const isDark = useColorScheme() === "dark";
  const isSignedIn = useAppSelector((state) => state.session.current !== null);
  return (
    <GestureHandlerRootView>
      <ThemeProvider value={isDark ? DarkTheme : DefaultTheme}>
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
