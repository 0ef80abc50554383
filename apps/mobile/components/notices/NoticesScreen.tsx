import { FlashList } from "@shopify/flash-list";
import { router, useIsFocused } from "expo-router";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
  Divider,
  EmptyState,
  IconButton,
  QueryContent,
  Screen,
  ShowMoreButton,
} from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useMarkNoticesRead, useNoticePages } from "@/hooks/useNotices";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";
import { loadNextPage } from "@/lib/pagination";
import { NoticeRow } from "./NoticeRow";

const openNotificationSettings = () => router.navigate("/settings/notifications");

export function NoticesScreen() {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const markNoticesRead = useMarkNoticesRead();
  const query = useNoticePages();
  const refreshProps = usePullToRefresh(query.refetch);
  const notices = query.data?.pages.flatMap((page) => page.items) ?? [];
  const newestUnreadId = notices.find((notice) => !notice.isRead)?.id;

  useEffect(() => {
    if (isFocused && newestUnreadId) markNoticesRead(newestUnreadId);
  }, [isFocused, newestUnreadId, markNoticesRead]);

  return (
    <Screen
      title={t("notices.title")}
      isScrollable={false}
      headerActions={
        <IconButton
          icon="options-outline"
          label={t("notices.settings")}
          onPress={openNotificationSettings}
        />
      }
    >
      <QueryContent
        query={query}
        fallbackStyle={styles.fallback}
        isEmpty={() => notices.length === 0}
        empty={
          <EmptyState
            icon="notifications-outline"
            title={t("notices.empty.title")}
            message={t("notices.empty.message")}
            action={{ label: t("notices.empty.action"), onPress: openNotificationSettings }}
          />
        }
      >
        {() => (
          <FlashList
            data={notices}
            renderItem={({ item }) => <NoticeRow notice={item} />}
            keyExtractor={(notice) => notice.id}
            getItemType={(notice) => notice.kind}
            maintainVisibleContentPosition={{ disabled: true }}
            {...refreshProps}
            onEndReached={() => loadNextPage(query)}
            ItemSeparatorComponent={Divider}
            ListFooterComponent={<ShowMoreButton query={query} />}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fallback: { padding: spacing.lg },
});
