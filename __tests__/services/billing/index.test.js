import { Platform } from "react-native";

import { PRODUCT_IDS } from "../../../constants/billing";
import { createStoreBilling } from "../../../services/billing";
import { NOW, PREMIUM } from "../../../test/billing/fixtures";

jest.mock("../../../modules/store-billing", () =>
  require("react-native").Platform.OS === "ios"
    ? require("../../../test/billing/appStoreMock").createAppStoreMock()
    : require("../../../test/billing/googlePlayMock").createGooglePlayMock(),
);

const billing = createStoreBilling({
  clock: { getNow: () => Date.parse(NOW) },
  connectivity: { isOffline: async () => false },
});

test("purchases through the platform's native module", async () => {
  await expect(billing.purchase(PRODUCT_IDS.monthly)).resolves.toEqual(PREMIUM);
});

test("exposes the platform's managementUrl", () => {
  const expectedUrl = Platform.select({
    ios: "https://apps.apple.com/account/subscriptions",
    android: "https://play.google.com/store/account/subscriptions",
  });

  expect(billing.managementUrl).toBe(expectedUrl);
});
