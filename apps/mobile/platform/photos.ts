import { Directory, File, Paths } from "expo-file-system";
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from "expo-image-picker";
import type { PhotoStorage } from "@/lib/receipt-services";

export const JPEG_QUALITY = 0.7;

/** The system picker needs no permission, and returns a copy in the app's cache. */
export async function pickPhoto(): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: "images",
    quality: JPEG_QUALITY,
    // Converts HEIC to JPEG on iOS.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return assets?.[0]?.uri ?? null;
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const photoStorage: PhotoStorage = {
  async savePhoto(photoUri, imageUri) {
    const destination = new File(Paths.document, imageUri);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(photoUri).move(destination);
  },
  discardPhoto: (photoUri) => deleteIfPresent(new File(photoUri)),
  resolveImage(imageUri) {
    const file = new File(Paths.document, imageUri);
    return file.exists ? file.uri : null;
  },
  removeImage: (imageUri) => deleteIfPresent(new File(Paths.document, imageUri)),
  removeDirectory: (directory) => deleteIfPresent(new Directory(Paths.document, directory)),
};
