import { MAX_STATEMENT_BYTES } from "@tsuzuri/shared";
import { useTranslation } from "react-i18next";
import { ExplanationCard } from "@/components/accounts/ExplanationCard";

export function UploadInstructions() {
  const { t } = useTranslation();
  const megabytes = MAX_STATEMENT_BYTES / 2 ** 20;
  return (
    <ExplanationCard
      items={[
        { icon: "download-outline", text: t("uploads.steps.download") },
        { icon: "document-text-outline", text: t("uploads.steps.choose", { megabytes }) },
        { icon: "checkmark-done-outline", text: t("uploads.steps.repeat") },
      ]}
    />
  );
}
