import { useEffect } from "react";
import { useCollection, useDataStore } from "../context/DataContext";
import { useServices } from "../context/ServicesContext";
import { useIsForeground } from "../context/TimeContext";
import { useIsPremium } from "../context/useIsPremium";
import { cacheEntitlement } from "../utils/entitlement";

async function refreshEntitlement(billing, dataStore) {
  try {
    const entitlement = await billing.getEntitlement();
    await dataStore.update((data) => cacheEntitlement(data, entitlement));
  } catch {
    // The cached entitlement stays valid until its expiresAt.
  }
}

/** Asks the store on launch, on foreground, at expiry and when it reports a change. */
export function useEntitlementRefresh() {
  const { billing } = useServices();
  const dataStore = useDataStore();
  const isForeground = useIsForeground();
  const isPremium = useIsPremium();
  const isExpired = Boolean(useCollection("entitlement")?.premium) && !isPremium;

  useEffect(() => {
    if (isForeground) refreshEntitlement(billing, dataStore);
  }, [billing, dataStore, isForeground, isExpired]);

  useEffect(
    () => billing.subscribe(() => refreshEntitlement(billing, dataStore)),
    [billing, dataStore],
  );
}
