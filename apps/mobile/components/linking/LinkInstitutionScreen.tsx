import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useInstitution } from "@/components/accounts/useInstitution";
import { FallbackScreen } from "@/components/navigation/FallbackScreen";
import { Banner, SegmentedControl } from "@/components/ui";
import { useAccounts } from "@/hooks/useAccounts";
import { LinkByFile } from "./LinkByFile";
import { LinkByLogin } from "./LinkByLogin";

export function LinkInstitutionScreen() {
  const { t } = useTranslation();
  const { institutionId } = useLocalSearchParams<{ institutionId: string }>();
  const institutionQuery = useInstitution(institutionId);
  const accountsQuery = useAccounts();
  const [method, setMethod] = useState<"login" | "file">("login");

  const institution = institutionQuery.data;
  if (!institution || !accountsQuery.data) {
    const pendingQuery = institution ? accountsQuery : institutionQuery;
    return <FallbackScreen title={t("accounts.add")} query={pendingQuery} />;
  }

  const { loginIdField, linkMethods } = institution;
  const fileAccounts = accountsQuery.data.items.filter(
    (account) =>
      account.institutionId === institutionId && account.linkMethod === "file" && !account.readOnly,
  );
  const methodSelector = loginIdField ? (
    <SegmentedControl
      label={t("linking.method.label")}
      options={linkMethods.map((value) => ({ value, label: t(`linking.method.${value}`) }))}
      value={method}
      onChange={setMethod}
    />
  ) : (
    <Banner message={t("linking.file.onlyMethod")} />
  );
  const sharedProps = { institution, fileAccounts, methodSelector };

  return loginIdField && method === "login" ? (
    <LinkByLogin {...sharedProps} loginIdField={loginIdField} />
  ) : (
    <LinkByFile {...sharedProps} />
  );
}
