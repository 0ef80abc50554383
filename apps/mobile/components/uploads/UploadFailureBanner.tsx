import { RequestFailure } from "@tsuzuri/api-client";
import { statementErrorCodeSchema } from "@tsuzuri/shared";
import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui";
import { getErrorText } from "@/lib/error-text";

function describeFailure(t: TFunction, error: Error): string {
  const cause = getErrorText(t, error);
  const isUnreadable =
    error instanceof RequestFailure && statementErrorCodeSchema.safeParse(error.code).success;
  if (!isUnreadable) return cause;
  const { lineNumber } = error.details;
  return t("uploads.failure.unchanged", {
    cause: lineNumber === undefined ? cause : t("uploads.failure.atLine", { lineNumber, cause }),
  });
}

export function UploadFailureBanner({ fileName, error }: { fileName: string; error: Error }) {
  const { t } = useTranslation();
  return (
    <Banner
      tone="danger"
      title={t("uploads.failure.title", { fileName })}
      message={describeFailure(t, error)}
    />
  );
}
