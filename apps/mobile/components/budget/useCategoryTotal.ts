import { useSpending } from "@/hooks/useSpending";

/** A category's spending in `month`. Undefined while it loads, or if the plan hides the month. */
export function useCategoryTotal(categoryId: string, month: string): number | undefined {
  const categories = useSpending({ month }).data?.categories;
  return categories && (categories.find((item) => item.categoryId === categoryId)?.total ?? 0);
}
