import type { InstitutionType } from "@tsuzuri/shared";
import { useColorScheme } from "react-native";
import { ASSET_COLORS } from "@/constants/asset-colors";

/** Returns a function that gives an asset type's colour in the current colour scheme. */
export function useAssetColor(): (type: InstitutionType) => string {
  const colorScheme = useColorScheme() === "dark" ? "dark" : "light";
  return (type) => ASSET_COLORS[type][colorScheme];
}
