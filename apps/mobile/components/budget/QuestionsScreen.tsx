import { useTranslation } from "react-i18next";
import { FallbackScreen } from "@/components/navigation/FallbackScreen";
import { ProfileFields } from "@/components/settings/ProfileFields";
import { useProfileForm } from "@/components/settings/useProfileForm";
import { Screen, SubmitButton, Text, useDiscardGuard } from "@/components/ui";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useServiceInfo } from "@/hooks/useServiceInfo";
import { openBudgetScreen, useBudgetMonth } from "./navigation";

export function QuestionsScreen() {
  const { t } = useTranslation();
  const month = useBudgetMonth();
  const serviceInfo = useServiceInfo();
  const userQuery = useCurrentUser();
  const { changes, hasChanges, addChange, createSubmission } = useProfileForm();
  const { discardDialog } = useDiscardGuard(hasChanges);
  if (!userQuery.data)
    return <FallbackScreen title={t("budget.questions.title")} query={userQuery} />;

  const profile = { ...userQuery.data, ...changes };
  return (
    <Screen
      title={t("budget.questions.title")}
      footer={
        <SubmitButton
          label={t("budget.questions.submit")}
          isDisabled={profile.householdSize === null || profile.ageBand === null}
          submission={createSubmission(() => openBudgetScreen("suggestion", month))}
        />
      }
    >
      <Text>{t("budget.questions.intro")}</Text>
      <ProfileFields profile={profile} onChange={addChange} />
      <Text variant="caption" color="textMuted">
        {t("budget.questions.privacy", serviceInfo)}
      </Text>
      {discardDialog}
    </Screen>
  );
}
