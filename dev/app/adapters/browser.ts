export function openBrowser(url: string): Promise<void> {
  window.open(url, "_blank", "noopener");
  return Promise.resolve();
}
