import { FREE_HISTORY_MONTHS, listMonths, toMonth } from "@tsuzuri/shared";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Banner,
  Button,
  Card,
  ErrorBanner,
  Screen,
  Section,
  SelectField,
  Text,
} from "@/components/ui";
import { useApi } from "@/context/runtime";
import { useDateFormatter } from "@/hooks/useDateFormatter";
import { useEntitlements } from "@/hooks/useEntitlements";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useLanguage } from "@/hooks/useLanguage";
import { useToday } from "@/hooks/useToday";
import { openPaywall } from "@/lib/paywall";
import { useCsvExport } from "./useCsvExport";

function LedgerExportSection() {
  const { t } = useTranslation();
  const api = useApi();
  const language = useLanguage();
  const today = useToday();
  const { formatDate, formatMonth } = useDateFormatter();
  const historyStartDate = useEntitlements()?.historyStartDate;
  const [month, setMonth] = useState<string | null>(null);
  const csvExport = useCsvExport(`tsuzuri-ledger-${month ?? today}.csv`, () =>
    api.exportLedger({ query: { language, month: month ?? undefined } }),
  );

  const wholePeriodLabel = historyStartDate
    ? t("dataExport.ledger.since", { date: formatDate(historyStartDate) })
    : t("dataExport.ledger.allTime");
  const monthOptions = listMonths(toMonth(today), FREE_HISTORY_MONTHS)
    .reverse()
    .map((value) => ({ value, label: formatMonth(value) }));

  return (
    <Section title={t("dataExport.ledger.title")}>
      <Card>
        <Text color="textMuted">{t("dataExport.ledger.description")}</Text>
        <SelectField
          label={t("dataExport.ledger.period")}
          options={[{ value: null, label: wholePeriodLabel }, ...monthOptions]}
          value={month}
          onChange={setMonth}
        />
        <ErrorBanner error={csvExport.error} />
        <Button
          icon="share-outline"
          label={t("dataExport.ledger.action")}
          isLoading={csvExport.isPending}
          onPress={() => csvExport.mutate()}
        />
      </Card>
    </Section>
  );
}

function BackupSection() {
  const { t } = useTranslation();
  const api = useApi();
  const language = useLanguage();
  const today = useToday();
  const isLocked = useEntitlements()?.plan === "free";
  const csvExport = useCsvExport(`tsuzuri-backup-${today}.csv`, () =>
    api.exportBackup({ query: { language } }),
  );

  return (
    <Section title={t("dataExport.backup.title")}>
      <Card>
        <Text color="textMuted">{t("dataExport.backup.description")}</Text>
        <ErrorBanner error={csvExport.error} />
        {isLocked ? (
          <Button
            variant="secondary"
            icon="lock-closed-outline"
            label={t("dataExport.backup.unlock")}
            onPress={() => openPaywall("support")}
          />
        ) : (
          <Button
            variant="secondary"
            icon="cloud-download-outline"
            label={t("dataExport.backup.action")}
            isLoading={csvExport.isPending}
            onPress={() => csvExport.mutate()}
          />
        )}
      </Card>
    </Section>
  );
}

export function ExportScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Screen title={t("dataExport.title")}>
      {!isOnline && <Banner tone="neutral" message={t("common.connection.required")} />}
      <LedgerExportSection />
      <BackupSection />
      <Text variant="small" color="textMuted">
        {t("dataExport.privacyNote")}
      </Text>
    </Screen>
  );
}
