import { SCENES } from "./scenes";
import { findClippedText, findSmallTargets } from "./support/layoutChecks";
import { doubleTextSize, openScene } from "./support/openScene";
import { expect, test } from "./support/test";

test.use({ viewport: { width: 320, height: 568 }, contextOptions: { reducedMotion: "reduce" } });

for (const scene of SCENES) {
  test(`${scene.name} fits a 320-wide screen at 100% and 200% text`, async ({ page }) => {
    await openScene(page, scene);
    await expect.poll(() => page.evaluate(findSmallTargets)).toEqual([]);
    await expect.poll(() => page.evaluate(findClippedText)).toEqual([]);
    await doubleTextSize(page);
    await expect.poll(() => page.evaluate(findClippedText)).toEqual([]);
  });
}
