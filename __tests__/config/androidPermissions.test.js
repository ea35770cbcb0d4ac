import fs from "node:fs";
import path from "node:path";

import { AndroidConfig } from "expo/config-plugins";

import { introspectConfig, listAndroidLibraryDirectories } from "./expoCli";

async function readLibraryManifests() {
  const manifestPaths = listAndroidLibraryDirectories()
    .map((directory) => path.join(directory, "src/main/AndroidManifest.xml"))
    .filter((manifestPath) => fs.existsSync(manifestPath));
  const documents = await Promise.all(
    manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync),
  );
  return documents.map(({ manifest }) => manifest);
}

/** Returns the permission names in `manifests`, except those with tools:node="remove". */
function mergePermissions(manifests) {
  const elements = manifests.flatMap((manifest) => manifest["uses-permission"] ?? []);
  const getName = (element) => element.$["android:name"];
  const removedNames = elements.filter(({ $ }) => $["tools:node"] === "remove").map(getName);
  return new Set(elements.map(getName).filter((name) => !removedNames.includes(name)));
}

test("the app and its libraries request only network, vibration and billing permissions", async () => {
  const manifests = [introspectConfig().androidManifest, ...(await readLibraryManifests())];

  expect(mergePermissions(manifests)).toEqual(
    new Set([
      "android.permission.ACCESS_NETWORK_STATE",
      "android.permission.INTERNET",
      "android.permission.VIBRATE",
      "com.android.vending.BILLING",
    ]),
  );
});
