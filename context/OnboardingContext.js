import { createContext, useContext } from "react";

export const OnboardingContext = createContext(null);

/** The form state. The layout holds it, so that it outlasts a step that Back unmounts. */
export function useOnboardingDraft() {
  return useContext(OnboardingContext);
}
