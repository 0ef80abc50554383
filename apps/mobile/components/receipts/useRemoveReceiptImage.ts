import { getReceiptImageUri } from "@tsuzuri/shared";
import { useServices } from "@/context/runtime";
import { useAppSelector } from "@/store";
import { selectUserId } from "@/store/selectors";

export function useRemoveReceiptImage() {
  const { photoStorage } = useServices();
  const userId = useAppSelector(selectUserId);
  return function removeReceiptImage(receiptId: string) {
    if (userId !== undefined) photoStorage.removeImage(getReceiptImageUri(userId, receiptId));
  };
}
