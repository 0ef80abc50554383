import { useInfiniteQuery, useMutation } from "@tanstack/react-query";
import { groupDigits, type Upload } from "@tsuzuri/shared";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  ConfirmDialog,
  ListCard,
  ListRow,
  QueryContent,
  Section,
  ShowMoreButton,
  useToast,
} from "@/components/ui";
import { useApi } from "@/context/runtime";
import { useDateFormatter } from "@/hooks/useDateFormatter";
import { useRefreshLedger } from "@/hooks/useRefreshLedger";
import { createLedgerKey } from "@/lib/query-keys";
import { useUploadPeriod } from "./useUploadPeriod";

interface UploadHistoryProps {
  accountId: string;
  onUndone: () => void;
}

function UploadRow({ accountId, upload, onUndone }: UploadHistoryProps & { upload: Upload }) {
  const { t } = useTranslation();
  const api = useApi();
  const showToast = useToast();
  const refreshLedger = useRefreshLedger();
  const { formatTimestamp } = useDateFormatter();
  const period = useUploadPeriod(upload);
  const [isConfirming, setIsConfirming] = useState(false);
  const undo = useMutation({
    mutationFn: () => api.undoUpload({ params: { id: accountId, uploadId: upload.id } }),
    onSuccess: async () => {
      await refreshLedger();
      setIsConfirming(false);
      showToast(t("uploads.undo.done"));
      onUndone();
    },
  });

  return (
    <>
      <ListRow
        title={period}
        subtitle={t("uploads.history.summary", {
          time: formatTimestamp(upload.createdAt),
          total: groupDigits(upload.added),
        })}
        trailing={
          <Button
            label={t("uploads.undo.action")}
            accessibilityLabel={t("uploads.undo.label", { period })}
            variant="dangerText"
            isCompact
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t("uploads.undo.title")}
        message={t("uploads.undo.message")}
        confirmLabel={t("uploads.undo.confirm")}
        isLoading={undo.isPending}
        error={undo.error}
        onConfirm={() => undo.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

export function UploadHistory({ accountId, onUndone }: UploadHistoryProps) {
  const { t } = useTranslation();
  const api = useApi();
  const uploadsQuery = useInfiniteQuery({
    queryKey: createLedgerKey("listUploads", accountId),
    queryFn: ({ pageParam }) =>
      api.listUploads({ params: { id: accountId }, query: { cursor: pageParam } }),
    initialPageParam: "",
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
  if (uploadsQuery.data?.length === 0) return null;

  return (
    <QueryContent query={uploadsQuery} skeleton={null}>
      {(uploads) => (
        <Section title={t("uploads.history.title")}>
          <ListCard>
            {uploads.map((upload) => (
              <UploadRow
                key={upload.id}
                accountId={accountId}
                upload={upload}
                onUndone={onUndone}
              />
            ))}
          </ListCard>
          <ShowMoreButton query={uploadsQuery} />
        </Section>
      )}
    </QueryContent>
  );
}
