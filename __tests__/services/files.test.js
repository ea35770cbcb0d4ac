import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { deviceFiles } from "../../services/files";

// The preset provides an in-memory file system.
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => {}) }));

const JSON_FILE = { name: "backup.json", mimeType: "application/json", text: '{"note":"é"}' };
const CSV_FILE = { name: "check-ins.csv", mimeType: "text/csv", text: "date,mood" };

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

afterEach(() => deviceFiles.removeSharedFiles());

describe("shareFile", () => {
  test.each([
    ["public.json", JSON_FILE],
    ["public.comma-separated-values-text", CSV_FILE],
  ])("shares a file of type %s, which stays in the cache", async (UTI, file) => {
    await deviceFiles.shareFile(file);

    const expectedUri = new File(Paths.cache, "exports", file.name).uri;
    expect(shareAsync).toHaveBeenCalledWith(expectedUri, { mimeType: file.mimeType, UTI });
    expect(await getSharedFile().text()).toBe(file.text);
  });

  test("overwrites an earlier file of the same name", async () => {
    await deviceFiles.shareFile(JSON_FILE);
    await deviceFiles.shareFile({ ...JSON_FILE, text: "{}" });
    expect(await getSharedFile().text()).toBe("{}");
  });

  test("rejects without opening the share sheet when the write fails", async () => {
    jest.spyOn(File.prototype, "write").mockImplementationOnce(() => {
      throw new Error("ENOSPC");
    });
    await expect(deviceFiles.shareFile(JSON_FILE)).rejects.toThrow("ENOSPC");
    expect(shareAsync).not.toHaveBeenCalled();
  });
});

describe("pickFile", () => {
  function mockPickedFile() {
    const result = { size: 2, text: async () => "{}", delete: jest.fn() };
    jest.spyOn(File, "pickFileAsync").mockResolvedValueOnce({ canceled: false, result });
    return result;
  }

  test("accepts any type, and returns the size and a reader", async () => {
    mockPickedFile();
    const { size, readText } = await deviceFiles.pickFile();

    expect(File.pickFileAsync).toHaveBeenCalledWith({ mimeTypes: "*/*" });
    expect(size).toBe(2);
    expect(await readText()).toBe("{}");
  });

  test("deletes iOS's temporary copy after reading, and never Android's original", async () => {
    const pickedFile = mockPickedFile();
    const { readText } = await deviceFiles.pickFile();
    await readText();
    expect(pickedFile.delete).toHaveBeenCalledTimes(Platform.select({ ios: 1, android: 0 }));
  });

  test("resolves to null when cancelled", async () => {
    jest.spyOn(File, "pickFileAsync").mockResolvedValueOnce({ canceled: true, result: null });
    expect(await deviceFiles.pickFile()).toBeNull();
  });
});

describe("removeSharedFiles", () => {
  test("deletes a shared file", async () => {
    await deviceFiles.shareFile(JSON_FILE);
    expect(getSharedFile().exists).toBe(true);

    await deviceFiles.removeSharedFiles();
    expect(getSharedFile().exists).toBe(false);
  });

  test("resolves when nothing was shared", async () => {
    await expect(deviceFiles.removeSharedFiles()).resolves.toBeUndefined();
  });
});
