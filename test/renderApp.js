import { act, renderRouter, screen } from "expo-router/testing-library";
import { AppProviders } from "../context/AppProviders";
import { buildData, buildEntitlement, buildStoredValues, NOW } from "./builders";
import { createTestServices } from "./createTestServices";
import { createFakeStorage } from "./fakeStorage";
import { resetNativeMocks } from "./nativeMocks";

/** Runs timers and pending promises for `durationMs` of fake time. */
export function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Launches the real routes and returns their services. Without `data` or `storage` it is a fresh
 * install. `storeEntitlement` is the store's answer, which by default equals the cached one.
 */
export async function renderApp({
  data = {},
  storage = createFakeStorage(buildStoredValues(data)),
  storeEntitlement = data.entitlement,
  billingMode = "success",
  path = "/",
  now = NOW,
  locale = "en-US",
  timeZone = "UTC",
  colorScheme = "light",
} = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  resetNativeMocks({ colorScheme });
  const regionalSettings = { locale, timeZone };
  const services = createTestServices({ storage, entitlement: storeEntitlement, regionalSettings });
  services.billing.setMode(billingMode);
  const wrapper = ({ children }) => <AppProviders services={services}>{children}</AppProviders>;
  renderRouter("./app", { initialUrl: path, wrapper });
  await advanceTime();
  return { ...services, regionalSettings };
}

/** Launches at `path` with `collections` over the defaults of buildData. */
export function renderFreeApp(path = "/", collections = {}, options = {}) {
  const now = new Date(options.now ?? NOW).getTime();
  return renderApp({ path, data: buildData(collections, now), ...options });
}

export function renderPremiumApp(path, collections, options) {
  return renderFreeApp(path, { entitlement: buildEntitlement(), ...collections }, options);
}

/** Unmounts the app and launches it again on `storage`, by default at the current fake time. */
export function relaunchApp(storage, options) {
  screen.unmount();
  return renderApp({ storage, now: Date.now(), ...options });
}

/** The persisted value of a collection, or undefined when its key is absent. */
export function readStoredCollection(storage, collectionName) {
  const text = storage.values.get(`morrow:${collectionName}`);
  return text && JSON.parse(text).data;
}
