import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { AppProviders } from "../context/AppProviders";
import { buildStoredValues, NOW } from "./builders";
import { createTestServices } from "./createTestServices";
import { createFakeStorage } from "./fakeStorage";

/** Runs timers and pending promises for `durationMs` of fake time. */
export function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the real routes. Without `data` or `storage` it is a fresh install. */
export async function renderApp({
  data = {},
  storage = createFakeStorage(buildStoredValues(data)),
  path = "/",
  now = NOW,
  locale = "en-US",
  timeZone = "UTC",
} = {}) {
  jest.useFakeTimers({ now });
  const regionalSettings = { locale, timeZone };
  const services = createTestServices({ storage, entitlement: data.entitlement, regionalSettings });
  const wrapper = ({ children }) => <AppProviders services={services}>{children}</AppProviders>;
  renderRouter("./app", { initialUrl: path, wrapper });
  await advanceTime();
  return { ...services, regionalSettings };
}

export async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime();
}

export async function pressButtons(...names) {
  for (const name of names) await pressElement(screen.getByRole("button", { name }));
}
