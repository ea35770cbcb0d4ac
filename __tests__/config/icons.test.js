import fs from "node:fs";

import appConfig from "../../app.config";

const PNG_COLOR_TYPES = { RGB: 2, RGBA: 6 };

/** Reads the fields of the IHDR chunk, which has a fixed offset in every PNG file. */
function readPngHeader(imagePath) {
  const bytes = fs.readFileSync(imagePath);
  return {
    width: bytes.readUInt32BE(16),
    height: bytes.readUInt32BE(20),
    colorType: bytes.readUInt8(25),
  };
}

const { adaptiveIcon } = appConfig.android;
const [, splashOptions] = appConfig.plugins.find(([name]) => name === "expo-splash-screen");

test.each([
  ["app icon", "RGB", appConfig.icon],
  ["adaptive icon background", "RGB", adaptiveIcon.backgroundImage],
  ["adaptive icon foreground", "RGBA", adaptiveIcon.foregroundImage],
  ["monochrome icon", "RGBA", adaptiveIcon.monochromeImage],
  ["splash image", "RGB", splashOptions.image],
])("the %s is a 1024 px square %s PNG", (_imageName, colorTypeName, imagePath) => {
  expect(readPngHeader(imagePath)).toEqual({
    width: 1024,
    height: 1024,
    colorType: PNG_COLOR_TYPES[colorTypeName],
  });
});
