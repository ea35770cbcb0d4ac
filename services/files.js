import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

const UTI_BY_MIME_TYPE = {
  "application/json": "public.json",
  "text/csv": "public.comma-separated-values-text",
};

function getExportDirectory() {
  return new Directory(Paths.cache, "exports");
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
    return canceled ? null : { size: file.size, readText: () => file.text() };
  },

  async removeSharedFiles() {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  },
};
