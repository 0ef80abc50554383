import { useTranslation } from "react-i18next";
import { Button } from "./Button";

interface ShowMoreButtonProps {
  /** The result of `useInfiniteQuery`. */
  query: { hasNextPage: boolean; isFetching: boolean; fetchNextPage: () => unknown };
}

export function ShowMoreButton({ query }: ShowMoreButtonProps) {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  return (
    <Button
      label={t("common.showMore")}
      variant="text"
      isLoading={query.isFetching}
      onPress={query.fetchNextPage}
    />
  );
}
