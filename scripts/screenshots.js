// Writes screenshots/<variant>/<scene>.png. Narrow a run with `-- --grep "390x844-warm home"`.
import { test } from "@playwright/test";
import { SCENES } from "../e2e/scenes";
import { doubleTextSize, openScene } from "../e2e/support/openScene";

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 430, height: 932 },
];
const VARIANTS = [
  ...VIEWPORTS.flatMap((viewport) =>
    ["warm", "dusk", "forest"].map((theme) => ({ viewport, theme })),
  ),
  { viewport: VIEWPORTS[1], theme: "warm", hasLargeText: true },
  { viewport: { width: 820, height: 1180 }, theme: "warm" },
];

for (const { viewport, theme, hasLargeText } of VARIANTS) {
  const variantName = `${viewport.width}x${viewport.height}-${hasLargeText ? "large-text" : theme}`;
  // Without premium the theme is always warm.
  const scenes = SCENES.filter(({ data }) => theme === "warm" || data?.entitlement);

  test.describe(variantName, () => {
    test.use({ viewport, deviceScaleFactor: 2, contextOptions: { reducedMotion: "reduce" } });

    for (const scene of scenes) {
      test(scene.name, async ({ page }) => {
        await openScene(page, scene, theme);
        if (hasLargeText) await doubleTextSize(page);
        await page.screenshot({ path: `screenshots/${variantName}/${scene.name}.png` });
      });
    }
  });
}
