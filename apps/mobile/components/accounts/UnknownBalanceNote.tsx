import { useTranslation } from "react-i18next";
import { Text } from "@/components/ui";

/** States how many accounts a total omits. Renders nothing when `count` is 0. */
export function UnknownBalanceNote({ count }: { count: number }) {
  const { t } = useTranslation();
  if (count === 0) return null;
  return (
    <Text variant="small" color="warning">
      {t("accounts.totals.omitted", { count })}
    </Text>
  );
}
