import type { RecognizedLine } from "@tsuzuri/shared";
import type { PhotoStorage } from "@/lib/receipt-services";
import { listSamplePhotos } from "../receipts/sample-photos";

const KEY_PREFIX = "tsuzuri.dev.documents/";

function createButton(label: string, photoUri = ""): HTMLButtonElement {
  const button = Object.assign(document.createElement("button"), { value: photoUri });
  if (photoUri) button.append(Object.assign(new Image(), { src: photoUri, alt: "" }));
  button.append(label);
  return button;
}

/** A photo library that holds the sample receipts. */
export function pickPhoto(): Promise<string | null> {
  const form = Object.assign(document.createElement("form"), { method: "dialog" });
  form.append(
    ...listSamplePhotos().map(({ title, uri }) => createButton(title, uri)),
    createButton("Cancel"),
  );
  const dialog = Object.assign(document.createElement("dialog"), {
    className: "sample-library",
    ariaLabel: "Photo library",
  });
  dialog.append(form);
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.addEventListener("close", () => {
      dialog.remove();
      resolve(dialog.returnValue || null);
    });
  });
}

export function recognizeText(photoUri: string): Promise<RecognizedLine[]> {
  return Promise.resolve(listSamplePhotos().find(({ uri }) => uri === photoUri)?.lines ?? []);
}

export const photoStorage: PhotoStorage = {
  savePhoto: (photoUri, imageUri) =>
    Promise.resolve(localStorage.setItem(KEY_PREFIX + imageUri, photoUri)),
  // A data URI has no file to delete.
  discardPhoto: () => undefined,
  resolveImage: (imageUri) => localStorage.getItem(KEY_PREFIX + imageUri),
  removeImage: (imageUri) => localStorage.removeItem(KEY_PREFIX + imageUri),
  removeDirectory(directory) {
    const keys = Object.keys(localStorage).filter((key) => key.startsWith(KEY_PREFIX + directory));
    for (const key of keys) localStorage.removeItem(key);
  },
};
