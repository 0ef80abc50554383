import { formatDescription, type Notice } from "@tsuzuri/shared";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CategoryIcon } from "@/components/categories/CategoryIcon";
import { Amount, Badge, IconCircle, ListRow, Text } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useCategories } from "@/hooks/useCategories";
import { useColors } from "@/hooks/useColors";
import { useDateFormatter } from "@/hooks/useDateFormatter";

interface RowProps<Kind extends Notice["kind"] = Notice["kind"]> {
  notice: Extract<Notice, { kind: Kind }>;
}

function NoticeStatus({ notice }: RowProps) {
  const { t } = useTranslation();
  const { formatTimestamp } = useDateFormatter();
  return (
    <View style={styles.status}>
      <Text variant="small" color="textMuted">
        {formatTimestamp(notice.createdAt)}
      </Text>
      {!notice.isRead && <Badge tone="info" label={t("notices.unread")} />}
    </View>
  );
}

function TransactionNoticeRow({ notice }: RowProps<"transaction">) {
  const { id, description, amount, categoryId, accountName } = notice.transaction;
  const categoryName = useCategories().getCategoryName(categoryId);
  return (
    <ListRow
      leading={<CategoryIcon categoryId={categoryId} />}
      title={formatDescription(description) || categoryName}
      titleLineCount={1}
      subtitle={`${categoryName} · ${accountName}`}
      trailing={<Amount kind="movement" value={amount} />}
      onPress={() => router.navigate(`/transactions/${id}`)}
    >
      <NoticeStatus notice={notice} />
    </ListRow>
  );
}

function StoppedLinkRow({ notice }: RowProps<"link_stopped">) {
  const { t } = useTranslation();
  const { accountId, accountName, isResolved } = notice;
  return (
    <ListRow
      leading={<IconCircle name="alert" tone={isResolved ? "neutral" : "danger"} />}
      title={t("notices.stopped.title", { accountName })}
      subtitle={t(isResolved ? "notices.stopped.resolved" : "notices.stopped.open")}
      onPress={() => router.navigate(`/accounts/${accountId}`)}
    >
      <NoticeStatus notice={notice} />
    </ListRow>
  );
}

export function NoticeRow({ notice }: RowProps) {
  const colors = useColors();
  return (
    <View testID="notice-row" style={{ backgroundColor: colors.surface }}>
      {notice.kind === "transaction" ? (
        <TransactionNoticeRow notice={notice} />
      ) : (
        <StoppedLinkRow notice={notice} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
});
