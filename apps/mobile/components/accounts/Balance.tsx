import { useTranslation } from "react-i18next";
import { Amount, Text } from "@/components/ui";

/** An unknown balance is never shown as ¥0. */
export function Balance({ value, isHeadline }: { value: number | null; isHeadline?: boolean }) {
  const { t } = useTranslation();
  if (value !== null) return <Amount value={value} variant={isHeadline ? "display" : "bodyBold"} />;
  return (
    <Text variant={isHeadline ? "heading" : "small"} color="textMuted">
      {t(isHeadline ? "accounts.unknownBalance" : "accounts.unknownBalanceShort")}
    </Text>
  );
}
