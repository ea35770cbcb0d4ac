import { NOW } from "../../test/builders";
import { openApp } from "../support/app";

const DRAG_STEP_COUNT = 12;

/** Opens the app with `data`, or as a fresh install, on a clock that runs onwards from NOW. */
export async function startJourney(page, data) {
  await page.clock.install({ time: NOW });
  await openApp(page, { data });
}

export async function selectTabs(page, ...names) {
  for (const name of names) await page.getByRole("tab", { name, exact: true }).click();
}

/** Drags horizontally. `startFraction` and `endFraction` are fractions of the width of `locator`. */
export async function dragPointer(locator, startFraction, endFraction) {
  // Waits until the element is in view and has stopped moving.
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  const { mouse } = locator.page();
  await mouse.move(x + width * startFraction, y + height / 2);
  await mouse.down();
  await mouse.move(x + width * endFraction, y + height / 2, { steps: DRAG_STEP_COUNT });
  await mouse.up();
}
