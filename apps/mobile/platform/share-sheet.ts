import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

const getExportDirectory = () => new Directory(Paths.cache, "exports");

export function removeSharedFiles(): void {
  const exportDirectory = getExportDirectory();
  if (exportDirectory.exists) exportDirectory.delete();
}

/** The file outlives the call, because an Android app may read it after the sheet has closed. */
export async function shareCsvFile(fileName: string, text: string): Promise<void> {
  removeSharedFiles();
  const exportDirectory = getExportDirectory();
  exportDirectory.create();

  const file = new File(exportDirectory, fileName);
  file.create();
  file.write(text);
  await shareAsync(file.uri, { mimeType: "text/csv", UTI: "public.comma-separated-values-text" });
}
