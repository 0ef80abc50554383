import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  ErrorBanner,
  QueryContent,
  Screen,
  Text,
  useDiscardGuard,
  useToast,
} from "@/components/ui";
import { useApi } from "@/context/runtime";
import { useCacheUser, useCurrentUser } from "@/hooks/useCurrentUser";
import { useServiceInfo } from "@/hooks/useServiceInfo";
import { goBack } from "@/lib/navigation";
import { ProfileFields, type HouseholdProfile } from "./ProfileFields";

export function ProfileScreen() {
  const { t } = useTranslation();
  const api = useApi();
  const showToast = useToast();
  const serviceInfo = useServiceInfo();
  const userQuery = useCurrentUser();
  const cacheUser = useCacheUser();
  const [changes, setChanges] = useState<Partial<HouseholdProfile>>({});
  const hasChanges = Object.keys(changes).length > 0;
  const { discardDialog, allowLeave } = useDiscardGuard(hasChanges);
  const saveProfile = useMutation({
    mutationFn: () => api.updateMe({ body: changes }),
    onSuccess: cacheUser,
  });

  function closeScreen() {
    showToast(t("profile.saved"));
    allowLeave();
    goBack();
  }

  return (
    <Screen
      title={t("profile.title")}
      footer={
        <>
          <ErrorBanner error={saveProfile.error} />
          <Button
            label={t("common.save")}
            isDisabled={!hasChanges}
            isLoading={saveProfile.isPending}
            onPress={() => saveProfile.mutate(undefined, { onSuccess: closeScreen })}
          />
        </>
      }
    >
      <QueryContent query={userQuery}>
        {(user) => (
          <ProfileFields
            profile={{ ...user, ...changes }}
            onChange={(change) => setChanges({ ...changes, ...change })}
          />
        )}
      </QueryContent>
      <Text variant="caption" color="textMuted">
        {t("profile.purpose", serviceInfo)}
      </Text>
      {discardDialog}
    </Screen>
  );
}
