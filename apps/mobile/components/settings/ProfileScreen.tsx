import { useTranslation } from "react-i18next";
import {
  QueryContent,
  Screen,
  SubmitButton,
  Text,
  useDiscardGuard,
  useToast,
} from "@/components/ui";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useServiceInfo } from "@/hooks/useServiceInfo";
import { ProfileFields } from "./ProfileFields";
import { useProfileForm } from "./useProfileForm";

export function ProfileScreen() {
  const { t } = useTranslation();
  const showToast = useToast();
  const serviceInfo = useServiceInfo();
  const userQuery = useCurrentUser();
  const { changes, hasChanges, addChange, createSubmission } = useProfileForm();
  const { discardDialog, leaveScreen } = useDiscardGuard(hasChanges);

  function closeScreen() {
    showToast(t("profile.saved"));
    leaveScreen();
  }

  return (
    <Screen
      title={t("profile.title")}
      footer={
        <SubmitButton
          label={t("common.save")}
          isDisabled={!hasChanges}
          submission={createSubmission(closeScreen)}
        />
      }
    >
      <QueryContent query={userQuery}>
        {(user) => <ProfileFields profile={{ ...user, ...changes }} onChange={addChange} />}
      </QueryContent>
      <Text variant="caption" color="textMuted">
        {t("profile.purpose", serviceInfo)}
      </Text>
      {discardDialog}
    </Screen>
  );
}
