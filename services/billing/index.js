import { Platform } from "react-native";

import nativeModule from "../../modules/store-billing";
import { createAppStoreAdapter } from "./appStoreAdapter";
import { createBillingService } from "./billingService";
import { createGooglePlayAdapter } from "./googlePlayAdapter";

/** Creates the BillingService for this platform's store. See docs/billing.md for the contract. */
export function createStoreBilling({ clock, connectivity }) {
  const createAdapter = Platform.OS === "ios" ? createAppStoreAdapter : createGooglePlayAdapter;
  const adapter = createAdapter({ nativeModule, clock });
  return createBillingService({ adapter, clock, connectivity });
}
