import { router, type Href } from "expo-router";

/** Replaces the Add Account screens with `href`, so that Back returns to the tab. */
export function exitAddAccount(href: Href): void {
  router.dismissAll();
  router.push(href);
}
