export function isPremiumActive(entitlement, now) {
  if (!entitlement?.premium) return false;
  return entitlement.expiresAt === null || now < Date.parse(entitlement.expiresAt);
}

/** Skips the write when `entitlement` is not premium and the cache is null, which is equivalent. */
export function cacheEntitlement(data, entitlement) {
  return data.entitlement === null && !entitlement.premium ? {} : { entitlement };
}
