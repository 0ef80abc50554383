import { Stack } from "expo-router";

/** A screen that is opened by a link or a notification has the tabs beneath it. */
export const unstable_settings = { anchor: "(tabs)" };

export default function SignedInLayout() {
  return <Stack screenOptions={{ headerShown: false }} />;
}
