import { router } from "expo-router";
import { z } from "zod";

/** In the order in which the Paywall lists them. */
export const benefitSchema = z.enum([
  "push",
  "mail",
  "history",
  "links",
  "groups",
  "assets",
  "support",
]);
export type Benefit = z.infer<typeof benefitSchema>;

/** Opens the Paywall with `benefit` first. A purchase returns to the current screen. */
export function openPaywall(benefit: Benefit): void {
  router.navigate({ pathname: "/paywall", params: { benefit } });
}
