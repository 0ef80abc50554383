import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui";

interface ShowMoreButtonProps {
  /** The result of `useInfiniteQuery`. */
  query: { hasNextPage: boolean; isFetchingNextPage: boolean; fetchNextPage: () => unknown };
}

export function ShowMoreButton({ query }: ShowMoreButtonProps) {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  return (
    <Button
      label={t("accounts.showMore")}
      variant="text"
      isLoading={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  );
}
