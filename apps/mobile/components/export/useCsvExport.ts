import { useMutation } from "@tanstack/react-query";
import { useNavigation } from "expo-router";
import { useServices } from "@/context/runtime";

/** Excel needs it to read UTF-8, and an HTTP client may strip it while decoding. */
const BYTE_ORDER_MARK = "\uFEFF";

/** Downloads CSV text and passes it to the share sheet as `fileName`. */
export function useCsvExport(fileName: string, downloadCsv: () => Promise<string>) {
  const { shareCsvFile } = useServices();
  const navigation = useNavigation();
  return useMutation({
    async mutationFn() {
      const csv = await downloadCsv();
      // The user may have left the screen, or signed out, during the download.
      if (!navigation.isFocused()) return;
      await shareCsvFile(fileName, csv.startsWith(BYTE_ORDER_MARK) ? csv : BYTE_ORDER_MARK + csv);
    },
  });
}
