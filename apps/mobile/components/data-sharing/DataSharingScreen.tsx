import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Banner,
  Button,
  ConfirmDialog,
  EmptyState,
  QueryContent,
  Screen,
  useToast,
} from "@/components/ui";
import { useCacheUser } from "@/hooks/useCurrentUser";
import { useLedgerMutation } from "@/hooks/useLedgerMutation";
import { useDataSharing } from "@/hooks/useOffers";
import { useServiceInfo } from "@/hooks/useServiceInfo";
import { SharedProfileDetails } from "./SharedProfileDetails";

type ConsentChange = "withdraw" | "grant";

function ConsentDialog({ change, onClose }: { change: ConsentChange; onClose: () => void }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const serviceInfo = useServiceInfo();
  const cacheUser = useCacheUser();
  const saveConsent = useLedgerMutation(
    (api) => api.updateMe({ body: { bankSharingConsent: change === "grant" } }),
    (user) => {
      cacheUser(user);
      showToast(t(`dataSharing.${change}.done`));
      onClose();
    },
  );
  return (
    <ConfirmDialog
      isVisible
      isDestructive={change === "withdraw"}
      title={t(`dataSharing.${change}.title`, serviceInfo)}
      message={t(`dataSharing.${change}.message`, serviceInfo)}
      confirmLabel={t(`dataSharing.${change}.confirm`)}
      isLoading={saveConsent.isPending}
      error={saveConsent.error}
      onConfirm={() => saveConsent.mutate()}
      onCancel={onClose}
    />
  );
}

export function DataSharingScreen() {
  const { t } = useTranslation();
  const serviceInfo = useServiceInfo();
  const query = useDataSharing();
  const [pendingChange, setPendingChange] = useState<ConsentChange | null>(null);

  return (
    <Screen
      title={t("dataSharing.title")}
      footer={
        query.data?.sharedProfile && (
          <Button
            variant="secondary"
            label={t("dataSharing.withdraw.action")}
            onPress={() => setPendingChange("withdraw")}
          />
        )
      }
    >
      <QueryContent query={query}>
        {({ sharedProfile }) =>
          sharedProfile ? (
            <>
              <Banner
                icon="shield-checkmark"
                title={t("dataSharing.activeTitle", serviceInfo)}
                message={t("dataSharing.activeMessage")}
              />
              <SharedProfileDetails profile={sharedProfile} />
            </>
          ) : (
            <EmptyState
              icon="eye-off-outline"
              tone="neutral"
              title={t("dataSharing.inactiveTitle")}
              message={t("dataSharing.inactiveMessage", serviceInfo)}
              action={{
                label: t("dataSharing.grant.action"),
                onPress: () => setPendingChange("grant"),
              }}
            />
          )
        }
      </QueryContent>
      {pendingChange && (
        <ConsentDialog change={pendingChange} onClose={() => setPendingChange(null)} />
      )}
    </Screen>
  );
}
