import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export async function shareCsvFile(fileName: string, text: string): Promise<void> {
  // An Android app may read the file after the sheet has closed, so the next export deletes it.
  const exportDirectory = new Directory(Paths.cache, "exports");
  if (exportDirectory.exists) exportDirectory.delete();
  exportDirectory.create();

  const file = new File(exportDirectory, fileName);
  file.create();
  file.write(text);
  await shareAsync(file.uri, { mimeType: "text/csv", UTI: "public.comma-separated-values-text" });
}
