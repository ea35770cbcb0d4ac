import { createContext, useContext } from "react";

export const OnboardingContext = createContext(null);

/** The answers so far. They live above the steps, so that Back keeps them. */
export function useOnboardingDraft() {
  return useContext(OnboardingContext);
}
