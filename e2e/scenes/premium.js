import quotes from "../../assets/content/quotes.json";
import { pressButtons, setBillingMode } from "../support/app";
import { createStreakData, extremeData, freeData, premiumData, SCENE_NOW } from "./sceneData";

const TO_REASONS = ["Skip breathing", "Continue", "Continue"];
const TO_QUESTION = [...TO_REASONS, "Next reason", "Next reason", "Continue"];

function createUrgeScene(name, buttonNames, data = premiumData) {
  return { name, path: "/urge", data, arrange: (page) => pressButtons(page, ...buttonNames) };
}

function createPurchaseScene(mode) {
  async function arrange(page) {
    await page.getByText("$4.99").waitFor();
    await setBillingMode(page, mode);
    await page.getByTestId("paywall-buy").click();
    await page.getByRole("button", { name: "Subscribe for" }).waitFor();
  }
  return { name: `paywall-${mode}`, path: "/paywall", data: freeData, arrange };
}

// The fake store answers on a timer, so a paused clock holds its request open.
function pauseClock(page) {
  return page.clock.pauseAt(SCENE_NOW + 120_000);
}

export const premiumScenes = [
  createUrgeScene("urge-breathing", []),
  createUrgeScene("urge-message", ["Skip breathing"]),
  createUrgeScene("urge-distractions", ["Skip breathing", "Continue"]),
  createUrgeScene(
    "urge-distractions-edit",
    ["Skip breathing", "Continue", "Edit list"],
    extremeData,
  ),
  createUrgeScene("urge-reasons", TO_REASONS),
  createUrgeScene("urge-reasons-extreme", TO_REASONS, extremeData),
  createUrgeScene("urge-no-reasons", TO_REASONS, createStreakData(2)),
  createUrgeScene("urge-question", TO_QUESTION),
  createUrgeScene("urge-passed", [...TO_QUESTION, "Yes, it passed"]),
  createUrgeScene("urge-ongoing", [...TO_QUESTION, "No, not yet"]),
  createUrgeScene("urge-locked", [], freeData),
  { name: "motivation", path: "/motivation", data: premiumData },
  { name: "motivation-no-goal", path: "/motivation", data: createStreakData(2) },
  { name: "motivation-extreme", path: "/motivation", data: extremeData },
  { name: "motivation-locked", path: "/motivation", data: freeData },
  { name: "goal", path: "/goal", data: premiumData },
  {
    name: "goal-invalid",
    path: "/goal",
    data: createStreakData(2),
    arrange: (page) => pressButtons(page, "Save reward"),
  },
  {
    name: "favourites",
    path: "/favourites",
    data: {
      ...premiumData,
      quoteFavourites: quotes.slice(0, 4).map(({ id }) => ({ quoteId: id })),
    },
  },
  { name: "favourites-empty", path: "/favourites", data: premiumData },
  {
    name: "paywall",
    path: "/paywall",
    data: freeData,
    arrange: (page) => page.getByText("$4.99").waitFor(),
  },
  {
    name: "paywall-loading",
    path: "/motivation",
    data: freeData,
    async arrange(page) {
      await pauseClock(page);
      await pressButtons(page, "See Premium");
    },
  },
  {
    name: "paywall-buying",
    path: "/paywall",
    data: freeData,
    async arrange(page) {
      await page.getByText("$4.99").waitFor();
      await pauseClock(page);
      await page.getByTestId("paywall-buy").click();
    },
  },
  {
    name: "paywall-no-prices",
    path: "/motivation",
    data: freeData,
    async arrange(page) {
      await setBillingMode(page, "unavailable");
      await pressButtons(page, "See Premium");
      await page.getByRole("button", { name: "Try again" }).waitFor();
    },
  },
  ...["unavailable", "cancelled", "refused", "pending"].map(createPurchaseScene),
  {
    name: "paywall-nothing-to-restore",
    path: "/paywall",
    data: freeData,
    async arrange(page) {
      await pressButtons(page, "Restore purchases");
      await page.getByRole("alert").waitFor();
    },
  },
  { name: "paywall-already-premium", path: "/paywall", data: premiumData },
];
