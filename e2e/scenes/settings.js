import { serializeBackup } from "../../storage/backup";
import { pickDate, pickFile, pressButtons } from "../support/app";
import { createStreakData, extremeData, freeData, premiumData, SCENE_NOW } from "./sceneData";

const damagedStorage = { data: freeData, storedValues: { "morrow:checkIns": '{"schemaVers' } };

function pickBackup(page) {
  return pickFile(page, serializeBackup(freeData, SCENE_NOW));
}

export const settingsScenes = [
  { name: "settings", path: "/settings", data: premiumData },
  { name: "settings-extreme", path: "/settings", data: extremeData },
  {
    name: "settings-toast",
    path: "/settings",
    data: premiumData,
    async arrange(page) {
      await pressButtons(page, "Restore purchases");
      await page.getByRole("alert").waitFor();
    },
  },
  {
    name: "settings-undo",
    path: "/settings",
    data: premiumData,
    arrange: (page) => pressButtons(page, "Undo the last restart"),
  },
  {
    name: "settings-start",
    path: "/settings/start",
    data: premiumData,
    arrange: (page) => pickDate(page, "2026-12-10"),
  },
  ...["baseline", "reasons", "theme", "export", "import", "delete"].map((name) => ({
    name: `settings-${name}`,
    path: `/settings/${name}`,
    data: premiumData,
  })),
  { name: "settings-theme-locked", path: "/settings/theme", data: freeData },
  { name: "settings-export-locked", path: "/settings/export", data: freeData },
  {
    name: "import-error",
    path: "/settings/import",
    data: premiumData,
    arrange: (page) => pickFile(page, "{}"),
  },
  {
    name: "import-preview",
    path: "/settings/import",
    data: createStreakData(2),
    arrange: pickBackup,
  },
  {
    name: "import-complete",
    path: "/settings/import",
    async arrange(page) {
      await pickBackup(page);
      await page.getByTestId("import-confirm").click();
    },
  },
  ...["support", "disclaimer", "privacy", "terms", "not-found"].map((name) => ({
    name,
    path: `/${name}`,
    data: premiumData,
  })),
  { name: "retry-card", ...damagedStorage },
  { name: "retry-options", ...damagedStorage, arrange: (page) => pressButtons(page, "Try again") },
  {
    name: "retry-carry-on",
    ...damagedStorage,
    arrange: (page) => pressButtons(page, "Try again", "Carry on with the rest"),
  },
];
