import { pickDate, pressButtons } from "../support/app";

function openBaseline(page) {
  return pressButtons(page, "Let’s begin", "Continue");
}

async function fillBaseline(page) {
  await openBaseline(page);
  await page.getByLabel("Cost per drink").fill("5");
  await page.getByLabel("Cost per drink").blur();
}

export const onboardingScenes = [
  { name: "welcome" },
  { name: "onboarding-start", arrange: (page) => pressButtons(page, "Let’s begin") },
  {
    name: "onboarding-start-picked",
    async arrange(page) {
      await pressButtons(page, "Let’s begin");
      await pickDate(page, "2026-12-04");
    },
  },
  { name: "onboarding-baseline", arrange: fillBaseline },
  {
    name: "onboarding-baseline-invalid",
    async arrange(page) {
      await openBaseline(page);
      await page.getByLabel("Drinks per day").fill("99");
      await page.getByLabel("Calories per drink").fill("lots");
      await pressButtons(page, "Continue");
    },
  },
  {
    name: "onboarding-currency",
    arrange: (page) => pressButtons(page, "Let’s begin", "Continue", "Currency, USD"),
  },
  {
    name: "onboarding-reasons",
    async arrange(page) {
      await fillBaseline(page);
      await pressButtons(page, "Continue", "Clearer mornings", "Add another reason");
    },
  },
  {
    name: "onboarding-notice",
    async arrange(page) {
      await fillBaseline(page);
      await pressButtons(page, "Continue", "More time", "Continue");
    },
  },
];
