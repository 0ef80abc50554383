import type { LinkedAccount } from "@tsuzuri/shared";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { AccountLoader } from "@/components/accounts/AccountLoader";
import { Balance } from "@/components/accounts/Balance";
import { InstitutionIcon } from "@/components/accounts/InstitutionIcon";
import { RemoveLoginRow } from "@/components/accounts/RemoveLoginRow";
import { Banner, Button, ListCard, ListRow, Screen } from "@/components/ui";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useToday } from "@/hooks/useToday";
import { goBack } from "@/lib/navigation";
import { BalanceEntrySheet } from "./BalanceEntrySheet";
import { OmissionBanners } from "./OmissionBanners";
import { SubAccountField } from "./SubAccountField";
import { UploadFailureBanner } from "./UploadFailureBanner";
import { UploadHistory } from "./UploadHistory";
import { UploadInstructions } from "./UploadInstructions";
import { UploadSummary } from "./UploadSummary";
import { useStatementUpload } from "./useStatementUpload";

export function UploadScreen() {
  const { t } = useTranslation();
  return (
    <AccountLoader title={t("uploads.title")}>
      {(account) => <UploadForm account={account} />}
    </AccountLoader>
  );
}

function UploadForm({ account }: { account: LinkedAccount }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const today = useToday();
  const { displayName, subAccounts } = account;
  const [selectedId, setSelectedId] = useState<string>();
  const [isEnteringBalance, setIsEnteringBalance] = useState(false);
  const subAccount = subAccounts.find(({ id }) => id === selectedId) ?? subAccounts[0];
  const { upload, chooseFile } = useStatementUpload(account.id, subAccount?.id);
  const needsBalance = upload.data?.needsBalance === true && subAccount?.balanceDate !== today;
  const balanceAction = {
    label: t("uploads.balance.title"),
    onPress: () => setIsEnteringBalance(true),
  };

  return (
    <Screen
      title={t("uploads.title")}
      footer={
        <>
          {upload.isError && (
            <UploadFailureBanner fileName={upload.variables.name} error={upload.error} />
          )}
          {upload.isSuccess && <Button label={t("common.done")} onPress={goBack} />}
          <Button
            label={t(upload.isSuccess ? "uploads.chooseAnotherFile" : "uploads.chooseFile")}
            variant={upload.isSuccess ? "text" : "primary"}
            isCompact={upload.isSuccess}
            isLoading={upload.isPending}
            isDisabled={!isOnline}
            onPress={() => void chooseFile()}
          />
        </>
      }
    >
      <ListCard>
        <ListRow
          title={displayName}
          leading={<InstitutionIcon type={account.institutionType} />}
          trailing={<Balance value={account.balance} />}
        />
        {account.linkMethod === "file" && !upload.isSuccess && (
          <ListRow
            title={balanceAction.label}
            titleColor="primary"
            onPress={balanceAction.onPress}
          />
        )}
        {account.syncState === "needs_action" && (
          <RemoveLoginRow accountId={account.id} subtitle={t("uploads.switchToFiles")} />
        )}
      </ListCard>
      <SubAccountField
        account={account}
        value={subAccount?.id}
        isDisabled={upload.isPending}
        onChange={(id) => {
          setSelectedId(id);
          upload.reset();
        }}
      />
      {needsBalance && <Banner message={t("uploads.balance.prompt")} action={balanceAction} />}
      {upload.isSuccess ? (
        <>
          <UploadSummary fileName={upload.variables.name} result={upload.data} />
          <OmissionBanners omissions={upload.data.omissions} />
        </>
      ) : (
        <UploadInstructions />
      )}
      <UploadHistory accountId={account.id} onUndone={upload.reset} />
      {isEnteringBalance && (
        <BalanceEntrySheet
          account={account}
          initialSubAccount={subAccount}
          onClose={() => setIsEnteringBalance(false)}
        />
      )}
    </Screen>
  );
}
