import { SCENE_NOW } from "../scenes/sceneData";
import { openApp } from "./app";

// Covers the measuring passes that follow a render. Scenes run with reduced motion.
const LAYOUT_DELAY_MS = 400;

/** `scene` is `{ name, path, data, storedValues, arrange(page) }`. */
export async function openScene(page, scene, theme = "warm") {
  const data = scene.data && { ...scene.data, profile: { ...scene.data.profile, theme } };
  await page.clock.install({ time: SCENE_NOW });
  await openApp(page, { ...scene, data });
  await scene.arrange?.(page);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

/** Imitates the phone's 200% text setting. */
export async function doubleTextSize(page) {
  await page.evaluate(() => {
    const elements = [...document.querySelectorAll("[dir=auto], [dir=auto] span, input, textarea")];
    const metrics = elements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
    });
    elements.forEach(({ style }, index) => {
      const { fontSize, lineHeight } = metrics[index];
      style.fontSize = `${2 * fontSize}px`;
      if (lineHeight) style.lineHeight = `${2 * lineHeight}px`;
    });
  });
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}
