import { openBrowserAsync } from "expo-web-browser";

export async function openBrowser(url: string): Promise<void> {
  await openBrowserAsync(url);
}
