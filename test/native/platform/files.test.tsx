import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { launchImageLibraryAsync } from "expo-image-picker";
import { shareAsync } from "expo-sharing";
import { pickFile } from "@/platform/file-picker";
import { photoStorage, pickPhoto } from "@/platform/photos";
import { removeSharedFiles, shareCsvFile } from "@/platform/share-sheet";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-image-picker", () => ({
  ...jest.requireActual("expo-image-picker"),
  launchImageLibraryAsync: jest.fn(),
}));

const CANCELED_RESULT = { canceled: true, assets: null };

function createCachedFile(name, content = "content") {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file;
}

describe("pickFile", () => {
  const shiftJisBytes = Uint8Array.of(0x93, 0xfa, 0x95, 0x74);

  function pickStatement() {
    const { name, uri } = createCachedFile("statement.csv", shiftJisBytes);
    getDocumentAsync.mockResolvedValue({ assets: [{ name, uri }] });
    return pickFile();
  }

  test("returns the name, size and bytes", async () => {
    const pickedFile = await pickStatement();

    expect(pickedFile).toMatchObject({ name: "statement.csv", byteCount: 4 });
    expect(await pickedFile.readBytes()).toEqual(shiftJisBytes);
  });

  test("deletes the cached copy once it is read", async () => {
    const pickedFile = await pickStatement();

    await pickedFile.readBytes();

    expect(new File(Paths.cache, "statement.csv").exists).toBe(false);
  });

  test("deletes the cached copy when it is discarded unread", async () => {
    const pickedFile = await pickStatement();

    pickedFile.discard();

    expect(new File(Paths.cache, "statement.csv").exists).toBe(false);
  });

  test("deletes the cached copy when it is discarded", async () => {
    const pickedFile = await pickStatement();

    pickedFile.discard();

    expect(new File(Paths.cache, "statement.csv").exists).toBe(false);
  });

  test("returns null on cancellation", async () => {
    getDocumentAsync.mockResolvedValue(CANCELED_RESULT);

    expect(await pickFile()).toBeNull();
  });
});

describe("pickPhoto", () => {
  test("returns the photo's URI", async () => {
    launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: "file:///photo.jpg" }] });

    expect(await pickPhoto()).toBe("file:///photo.jpg");
  });

  test("returns null on cancellation", async () => {
    launchImageLibraryAsync.mockResolvedValue(CANCELED_RESULT);

    expect(await pickPhoto()).toBeNull();
  });
});

describe("photoStorage", () => {
  const savePhoto = (imageUri) =>
    photoStorage.savePhoto(createCachedFile("photo.jpg").uri, imageUri);

  test("moves a saved photo from the cache to the documents", async () => {
    await savePhoto("receipts/user-1/saved.jpg");

    expect(photoStorage.resolveImage("receipts/user-1/saved.jpg")).toContain(Paths.document.uri);
    expect(new File(Paths.cache, "photo.jpg").exists).toBe(false);
  });

  test("removes one image", async () => {
    await savePhoto("receipts/user-1/removed.jpg");

    photoStorage.removeImage("receipts/user-1/removed.jpg");

    expect(photoStorage.resolveImage("receipts/user-1/removed.jpg")).toBeNull();
  });

  test("removes only the given user's directory", async () => {
    await savePhoto("receipts/user-2/photo.jpg");
    await savePhoto("receipts/user-3/photo.jpg");

    photoStorage.removeDirectory("receipts/user-2");

    expect(photoStorage.resolveImage("receipts/user-2/photo.jpg")).toBeNull();
    expect(photoStorage.resolveImage("receipts/user-3/photo.jpg")).not.toBeNull();
  });

  test("discarding a missing photo is not an error", () => {
    expect(() => photoStorage.discardPhoto(`${Paths.cache.uri}missing.jpg`)).not.toThrow();
  });
});

describe("shareCsvFile", () => {
  const getSharedFile = (callIndex) => new File(shareAsync.mock.calls[callIndex][0]);

  test("shares a file that holds the text", async () => {
    await shareCsvFile("ledger.csv", "日付,金額");

    expect(await getSharedFile(0).text()).toBe("日付,金額");
  });

  test("removeSharedFiles deletes the export", async () => {
    await shareCsvFile("ledger.csv", "text");

    removeSharedFiles();

    expect(getSharedFile(0).exists).toBe(false);
  });

  test("leaves no file after removeSharedFiles", async () => {
    await shareCsvFile("ledger.csv", "text");

    removeSharedFiles();

    expect(getSharedFile(0).exists).toBe(false);
  });

  test("deletes the previous export", async () => {
    await shareCsvFile("ledger.csv", "first");
    await shareCsvFile("backup.csv", "second");

    expect(getSharedFile(0).exists).toBe(false);
  });
});
