import { formatYen } from "@tsuzuri/shared";
import { useTranslation } from "react-i18next";
import { useToast } from "@/components/ui";
import { useEnqueueEntry, useServices } from "@/context/runtime";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useAppDispatch, useAppSelector } from "@/store";
import type { Entry } from "@/store/entry-queue";
import { entryMade } from "@/store/notifications";
import { selectUserId } from "@/store/selectors";

/** Returns a function that queues an entry for the signed-in user and confirms it with a toast. */
export function useSaveEntry() {
  const { t } = useTranslation();
  const { clock } = useServices();
  const enqueueEntry = useEnqueueEntry();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const userId = useAppSelector(selectUserId);

  return async function saveEntry(entry: Entry) {
    if (userId === undefined) return;
    await enqueueEntry({ userId, entry });
    dispatch(entryMade(clock.now().toISOString()));
    const amount = formatYen(Math.abs(entry.amount));
    showToast(t(isOnline ? "entry.saved" : "entry.savedOffline", { amount }));
  };
}
