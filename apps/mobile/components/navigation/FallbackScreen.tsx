import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, QueryContent, Screen } from "@/components/ui";

interface FallbackScreenProps extends Pick<ComponentProps<typeof QueryContent>, "query"> {
  title: string;
}

/** Replaces a screen whose resource is unavailable: `query` is loading, failed or lacks it. */
export function FallbackScreen({ title, query }: FallbackScreenProps) {
  const { t } = useTranslation();
  return (
    <Screen title={title}>
      <QueryContent query={query}>
        {() => <EmptyState icon="help" tone="neutral" title={t("common.errors.not_found")} />}
      </QueryContent>
    </Screen>
  );
}
