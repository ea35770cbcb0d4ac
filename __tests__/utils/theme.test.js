import { resolvePaletteName } from "../../utils/theme";

test.each([
  ["forest", "light", "forest"],
  ["dusk", "light", "dusk"],
  ["warm", "dark", "warm"],
  ["system", "light", "warm"],
  ["system", "dark", "dusk"],
])("with premium, %s in %s mode displays as %s", (theme, colorScheme, expected) => {
  expect(resolvePaletteName({ theme, colorScheme, isPremium: true })).toBe(expected);
});

test.each(["dusk", "forest", "system"])("without premium, %s displays as warm", (theme) => {
  expect(resolvePaletteName({ theme, colorScheme: "dark", isPremium: false })).toBe("warm");
});
