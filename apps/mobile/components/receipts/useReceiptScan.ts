import { useMutation } from "@tanstack/react-query";
import { getLatestEntryDate, parseReceipt, type ParsedReceipt } from "@tsuzuri/shared";
import { useEffect } from "react";
import { useServices } from "@/context/runtime";

export interface ReceiptScan {
  photoUri: string;
  receipt: ParsedReceipt;
}

/** `mutate` takes the source of the photo, which resolves to null when the user cancels. */
export function useReceiptScan() {
  const { recognizeText, photoStorage, clock } = useServices();
  const scan = useMutation({
    networkMode: "always",
    async mutationFn(getPhoto: () => Promise<string | null>): Promise<ReceiptScan | null> {
      const photoUri = await getPhoto();
      if (photoUri === null) return null;
      // If recognition fails, the user still gets a draft to fill in.
      const lines = await recognizeText(photoUri).catch(() => []);
      return {
        photoUri,
        receipt: parseReceipt(lines, { latestDate: getLatestEntryDate(clock.now()) }),
      };
    },
  });

  const photoUri = scan.data?.photoUri;
  useEffect(() => {
    if (photoUri !== undefined) return () => photoStorage.discardPhoto(photoUri);
  }, [photoStorage, photoUri]);

  return scan;
}
