import type { PickedFile } from "@/lib/services";

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    // A browser makes no copy.
    discard: () => undefined,
  };
}

export function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement("input");
    input.type = "file";
    input.addEventListener("cancel", () => resolve(null));
    input.addEventListener("change", () => {
      const file = input.files?.[0];
      resolve(file ? toPickedFile(file) : null);
    });
    input.click();
  });
}
