import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import type { PickedFile } from "@/lib/services";

export async function pickFile(): Promise<PickedFile | null> {
  // Banks label their downloads with inconsistent media types, so no type filter is set.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (asset === undefined) return null;

  const cachedCopy = new File(asset.uri);
  const discard = () => cachedCopy.delete();
  return {
    name: asset.name,
    byteCount: cachedCopy.size,
    readBytes: () => cachedCopy.bytes().finally(discard),
    discard,
  };
}
