import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

const UTI_BY_MIME_TYPE = {
  "application/json": "public.json",
  "text/csv": "public.comma-separated-values-text",
};

function getExportDirectory() {
  return new Directory(Paths.cache, "exports");
}

async function readPickedFile(file) {
  try {
    return await file.text();
  } finally {
    // On iOS `file` is a temporary copy, which Delete all would miss. On Android it is the original.
    if (Platform.OS === "ios") file.delete();
  }
}

export const deviceFiles = {
  /** The file stays in the cache, because an Android receiver reads it after the sheet closes. */
  async shareFile({ name, mimeType, text }) {
    const file = new File(getExportDirectory(), name);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType, UTI: UTI_BY_MIME_TYPE[mimeType] });
  },

  /** Returns `{ size, readText }`, or null if cancelled. Any type is accepted. */
  async pickFile() {
    const { canceled, result: file } = await File.pickFileAsync({ mimeTypes: "*/*" });
    return canceled ? null : { size: file.size, readText: () => readPickedFile(file) };
  },

  async removeSharedFiles() {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  },
};
