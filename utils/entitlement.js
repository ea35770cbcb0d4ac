export function isPremiumActive(entitlement, now) {
  if (!entitlement?.premium) return false;
  return entitlement.expiresAt === null || now < Date.parse(entitlement.expiresAt);
}

/** An absent cache already means free, so a free answer is stored only over an existing one. */
export function cacheEntitlement(data, entitlement) {
  return data.entitlement === null && !entitlement.premium ? {} : { entitlement };
}
