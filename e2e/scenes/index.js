// Every screen and state, shared by the screenshot script and the layout tests.
import { counterScenes } from "./counter";
import { journalScenes } from "./journal";
import { onboardingScenes } from "./onboarding";
import { premiumScenes } from "./premium";
import { settingsScenes } from "./settings";

export const SCENES = [
  ...onboardingScenes,
  ...counterScenes,
  ...journalScenes,
  ...premiumScenes,
  ...settingsScenes,
];
