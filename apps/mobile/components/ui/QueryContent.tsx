import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { useErrorText } from "@/hooks/useErrorText";
import { useIsOnline } from "@/hooks/useIsOnline";
import { EmptyState } from "./EmptyState";
import { SkeletonList } from "./Skeleton";

interface QueryContentProps<Data> {
  /** The result of `useQuery` or `useInfiniteQuery`. */
  query: { data: Data | undefined; error: Error | null; refetch: () => unknown };
  children: (data: Data) => ReactNode;
  skeleton?: ReactNode;
  isEmpty?: (data: Data) => boolean;
  empty?: ReactNode;
  /** Applied around the loading, error and empty states, such as padding on an unpadded screen. */
  fallbackStyle?: StyleProp<ViewStyle>;
}

/** Renders the states of a query. Cached data stays on screen when a refetch fails. */
export function QueryContent<Data>({
  query,
  children,
  skeleton = <SkeletonList />,
  isEmpty,
  empty,
  fallbackStyle,
}: QueryContentProps<Data>) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const isOnline = useIsOnline();
  const { data, error, refetch } = query;

  function renderFallback() {
    if (data !== undefined) return empty;
    if (!isOnline) {
      return (
        <EmptyState
          icon="cloud-offline-outline"
          tone="neutral"
          title={t("common.loadFailed")}
          message={t("common.connection.notCached")}
        />
      );
    }
    if (error === null) return skeleton;
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t("common.loadFailed")}
        message={getErrorText(error)}
        action={{ label: t("common.retry"), onPress: refetch }}
      />
    );
  }

  if (data !== undefined && !isEmpty?.(data)) return children(data);
  return <View style={fallbackStyle}>{renderFallback()}</View>;
}
