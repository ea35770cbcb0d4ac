import { buildEntitlement, NOW } from "../../test/builders";
import { cacheEntitlement, isPremiumActive } from "../../utils/entitlement";

describe("isPremiumActive", () => {
  test.each([
    [true, "without an expiry", { expiresAt: null }],
    [true, "one millisecond before expiry", { expiresAt: "2026-05-20T12:00:00.001Z" }],
    [false, "at the instant of expiry", { expiresAt: "2026-05-20T12:00:00.000Z" }],
    [false, "when premium is false", { premium: false, expiresAt: "2027-01-01T00:00:00.000Z" }],
  ])("is %s %s", (expected, _, overrides) => {
    expect(isPremiumActive(buildEntitlement(overrides), NOW)).toBe(expected);
  });

  test("is false without a cached entitlement", () => {
    expect(isPremiumActive(null, NOW)).toBe(false);
  });
});

describe("cacheEntitlement", () => {
  const premiumEntitlement = buildEntitlement();
  const freeEntitlement = buildEntitlement({ premium: false, productId: null });

  test("stores a purchase", () => {
    const changes = cacheEntitlement({ entitlement: null }, premiumEntitlement);
    expect(changes).toEqual({ entitlement: premiumEntitlement });
  });

  test("stores a revocation", () => {
    const changes = cacheEntitlement({ entitlement: premiumEntitlement }, freeEntitlement);
    expect(changes).toEqual({ entitlement: freeEntitlement });
  });

  test("stores nothing for a user who never had premium", () => {
    expect(cacheEntitlement({ entitlement: null }, freeEntitlement)).toEqual({});
  });
});
