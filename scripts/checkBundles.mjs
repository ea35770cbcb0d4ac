// Fails unless both production bundles exist and their source maps list nothing from dev/ or test/.
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

function listBundledFiles(platform) {
  const directory = path.join("dist/_expo/static/js", platform);
  return readdirSync(directory)
    .filter((name) => name.endsWith(".map"))
    .flatMap((name) => JSON.parse(readFileSync(path.join(directory, name), "utf8")).sources);
}

for (const platform of ["ios", "android"]) {
  const files = listBundledFiles(platform);
  // This also confirms the path form that the next check relies on.
  if (!files.includes("/services/billing/index.js")) {
    throw new Error(`The ${platform} bundle lacks /services/billing/index.js`);
  }
  const forbiddenFiles = files.filter((file) => /^\/(dev|test)\//.test(file));
  if (forbiddenFiles.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenFiles.join(", ")}`);
  }
  console.log(`${platform}: ${files.length} bundled files, none from dev/ or test/`);
}
