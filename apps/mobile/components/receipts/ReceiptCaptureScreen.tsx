import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Banner, Button, EmptyState, IconButton, Screen } from "@/components/ui";
import { useServices } from "@/context/runtime";
import { useErrorToast } from "@/hooks/useErrorToast";
import { ReceiptDraftScreen } from "./ReceiptDraftScreen";
import { useCameraStatus } from "./useCameraStatus";
import { useReceiptScan } from "./useReceiptScan";
import { Viewfinder } from "./Viewfinder";

export function ReceiptCaptureScreen() {
  const { t } = useTranslation();
  const { camera, pickPhoto } = useServices();
  const showError = useErrorToast();
  const { status, markUnavailable } = useCameraStatus();
  const scan = useReceiptScan();

  if (scan.data) return <ReceiptDraftScreen scan={scan.data} onRetake={scan.reset} />;
  return (
    <Screen
      title={t("receipts.capture.title")}
      headerActions={
        <IconButton
          icon="keypad-outline"
          label={t("receipts.capture.useKeypad")}
          onPress={() => router.replace("/entry/new")}
        />
      }
    >
      {scan.isError && <Banner tone="danger" message={t("receipts.capture.failed")} />}
      {status === "ready" && (
        <Viewfinder isScanning={scan.isPending} onScan={scan.mutate} onError={markUnavailable} />
      )}
      {(status === "denied" || status === "unavailable") && (
        <EmptyState
          icon="camera-outline"
          title={t(`receipts.capture.${status}.title`)}
          message={t(`receipts.capture.${status}.message`)}
          action={{
            label: t(scan.isPending ? "receipts.capture.reading" : "receipts.capture.choosePhoto"),
            isDisabled: scan.isPending,
            onPress: () => scan.mutate(pickPhoto),
          }}
        />
      )}
      {status === "denied" && (
        <Button
          variant="text"
          label={t("receipts.capture.openSettings")}
          onPress={() => void camera.openPermissionSettings().catch(showError)}
        />
      )}
    </Screen>
  );
}
