import { useTranslation } from "react-i18next";
import { Banner, ErrorBanner } from "@/components/ui";
import { useLedgerMutation } from "@/hooks/useLedgerMutation";

export function ReadOnlyGroupBanner({ groupId }: { groupId: string }) {
  const { t } = useTranslation();
  const choice = useLedgerMutation((api) =>
    api.chooseActiveGroups({ body: { groupIds: [groupId] } }),
  );
  return (
    <>
      <Banner
        tone="warning"
        icon="lock-closed"
        title={t("common.readOnly")}
        message={t("groups.readOnlyMessage")}
        action={{
          label: t("groups.makeEditable"),
          isDisabled: choice.isPending,
          onPress: choice.mutate,
        }}
      />
      <ErrorBanner error={choice.error} />
    </>
  );
}
