/** Downloads the file, since desktop browsers have no share sheet. */
export function shareCsvFile(fileName: string, text: string): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([text], { type: "text/csv" }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
  return Promise.resolve();
}

export function removeSharedFiles(): void {
  // A download leaves no copy in the app's storage.
}
