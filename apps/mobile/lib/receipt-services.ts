/** A `photoUri` is a temporary file. An `imageUri` is a path within the app's documents. */
import type { RecognizedLine } from "@tsuzuri/shared";
import type { ComponentType, Ref } from "react";

export interface CameraHandle {
  /** Resolves to a `photoUri`. */
  takePhoto: () => Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  onError: () => void;
}

export interface CameraService {
  hasPermission: () => boolean;
  /** Prompts only if the user has not answered before. */
  requestPermission: () => Promise<boolean>;
  openPermissionSettings: () => Promise<void>;
  /** Fills its parent. Mount it only with permission. */
  Preview: ComponentType<CameraPreviewProps>;
}

export interface PhotoStorage {
  /** Moves the temporary file into the app's documents. */
  savePhoto: (photoUri: string, imageUri: string) => Promise<void>;
  discardPhoto: (photoUri: string) => void;
  /** Returns a URI for `Image`, or null if this device does not have the file. */
  resolveImage: (imageUri: string) => string | null;
  removeImage: (imageUri: string) => void;
  removeDirectory: (directory: string) => void;
}

export interface ReceiptServices {
  camera: CameraService;
  /** Opens the photo library. Resolves to a `photoUri`, or to null when the user cancels. */
  pickPhoto: () => Promise<string | null>;
  recognizeText: (photoUri: string) => Promise<RecognizedLine[]>;
  photoStorage: PhotoStorage;
}
