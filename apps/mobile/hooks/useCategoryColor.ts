import { useColorScheme } from "react-native";
import { getCategoryAppearance } from "@/lib/category-appearance";

/** Returns a function that gives a top-level category's colour in the current colour scheme. */
export function useCategoryColor(): (categoryId: string) => string {
  const colorScheme = useColorScheme() === "dark" ? "dark" : "light";
  return (categoryId) => getCategoryAppearance(categoryId)[colorScheme];
}
