import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ProfileFields, type HouseholdProfile } from "@/components/settings/ProfileFields";
import { Screen, SubmitButton, Text, useDiscardGuard } from "@/components/ui";
import { useApi } from "@/context/runtime";
import { useCacheUser, useCurrentUser } from "@/hooks/useCurrentUser";
import { useServiceInfo } from "@/hooks/useServiceInfo";
import { openBudgetScreen, useBudgetMonth } from "./navigation";
import { PendingScreen } from "./PendingScreen";

export function QuestionsScreen() {
  const { t } = useTranslation();
  const api = useApi();
  const month = useBudgetMonth();
  const serviceInfo = useServiceInfo();
  const userQuery = useCurrentUser();
  const cacheUser = useCacheUser();
  const [changes, setChanges] = useState<Partial<HouseholdProfile>>({});
  const { discardDialog } = useDiscardGuard(Object.keys(changes).length > 0);
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => api.updateMe({ body: changes }),
    onSuccess: (user) => {
      cacheUser(user);
      setChanges({});
    },
  });
  if (!userQuery.data)
    return <PendingScreen title={t("budget.questions.title")} query={userQuery} />;

  const profile = { ...userQuery.data, ...changes };
  const submitForm = () =>
    mutate(undefined, { onSuccess: () => openBudgetScreen("suggestion", month) });
  return (
    <Screen
      title={t("budget.questions.title")}
      footer={
        <SubmitButton
          label={t("budget.questions.submit")}
          isDisabled={profile.householdSize === null || profile.ageBand === null}
          submission={{ submitForm, isSubmitting: isPending, error }}
        />
      }
    >
      <Text>{t("budget.questions.intro")}</Text>
      <ProfileFields
        profile={profile}
        onChange={(change) => setChanges({ ...changes, ...change })}
      />
      <Text variant="caption" color="textMuted">
        {t("budget.questions.privacy", serviceInfo)}
      </Text>
      {discardDialog}
    </Screen>
  );
}
