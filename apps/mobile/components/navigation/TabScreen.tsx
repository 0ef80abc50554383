import { Screen, type ScreenProps } from "@/components/ui";

/** The frame of every tab. */
export function TabScreen(props: Omit<ScreenProps, "isTab" | "footer">) {
  return <Screen {...props} isTab />;
}
