import { useMutation } from "@tanstack/react-query";
import type { Institution, LinkedAccount } from "@tsuzuri/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { InstitutionIcon } from "@/components/accounts/InstitutionIcon";
import { Button, ErrorBanner, ListCard, ListRow, Screen, Section, Text } from "@/components/ui";
import { UploadInstructions } from "@/components/uploads/UploadInstructions";
import { useApi } from "@/context/runtime";
import { useCacheAccounts } from "@/hooks/useAccounts";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useLeaveScreen } from "@/hooks/useLeaveScreen";
import { exitAddAccount } from "./navigation";

interface LinkByFileProps {
  institution: Institution;
  /** The user's file accounts at this institution, offered so that no row is stored twice. */
  fileAccounts: LinkedAccount[];
  methodSelector: ReactNode;
}

function openUpload(account: LinkedAccount): void {
  exitAddAccount(`/accounts/${account.id}/upload`);
}

export function LinkByFile({ institution, fileAccounts, methodSelector }: LinkByFileProps) {
  const { t } = useTranslation();
  const api = useApi();
  const leaveScreen = useLeaveScreen();
  const isOnline = useIsOnline();
  const cacheAccounts = useCacheAccounts();
  const creation = useMutation({
    mutationFn: () => api.createAccount({ body: { institutionId: institution.id } }),
    onSuccess: (account) => {
      cacheAccounts([account]);
      leaveScreen(() => openUpload(account));
    },
  });

  return (
    <Screen
      title={institution.name}
      footer={
        <>
          <ErrorBanner error={creation.error} />
          <Button
            label={t("linking.file.submit")}
            isLoading={creation.isPending}
            isDisabled={!isOnline}
            onPress={() => creation.mutate()}
          />
        </>
      }
    >
      {methodSelector}
      <Text>{t("linking.file.intro")}</Text>
      <UploadInstructions />
      {fileAccounts.length > 0 && (
        <Section title={t("linking.file.existingTitle")}>
          <ListCard>
            {fileAccounts.map((account) => (
              <ListRow
                key={account.id}
                title={account.displayName}
                leading={<InstitutionIcon type={account.institutionType} />}
                onPress={() => openUpload(account)}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </Screen>
  );
}
