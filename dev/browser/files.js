/** Sharing downloads the file, and picking opens the browser's file chooser. */
export const browserFiles = {
  async shareFile({ name, mimeType, text }) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  pickFile() {
    return new Promise((resolve) => {
      const input = document.createElement("input");
      input.type = "file";
      input.addEventListener("cancel", () => resolve(null));
      input.addEventListener("change", () => {
        const [file] = input.files;
        resolve(file ? { size: file.size, readText: () => file.text() } : null);
      });
      input.click();
    });
  },

  // A download leaves no copy inside the app.
  async removeSharedFiles() {},
};
