import { BillingError } from "../../utils/billingError";

/** Values of BillingClient.BillingResponseCode. An unlisted value maps to "refused". */
export const RESPONSE_CODES = {
  serviceTimeout: -3,
  serviceDisconnected: -1,
  ok: 0,
  userCanceled: 1,
  serviceUnavailable: 2,
  billingUnavailable: 3,
  error: 6,
  itemAlreadyOwned: 7,
  networkError: 12,
};

const ERROR_CODE_BY_RESPONSE_CODE = {
  [RESPONSE_CODES.userCanceled]: "cancelled",
  [RESPONSE_CODES.serviceTimeout]: "unavailable",
  [RESPONSE_CODES.serviceDisconnected]: "unavailable",
  [RESPONSE_CODES.serviceUnavailable]: "unavailable",
  [RESPONSE_CODES.billingUnavailable]: "unavailable",
  [RESPONSE_CODES.error]: "unavailable",
  [RESPONSE_CODES.networkError]: "unavailable",
};

/** Throws the corresponding BillingError unless `response.responseCode` is OK. */
export function assertResponseOk(response) {
  if (response.responseCode === RESPONSE_CODES.ok) return;
  const errorCode = ERROR_CODE_BY_RESPONSE_CODE[response.responseCode] ?? "refused";
  throw new BillingError(errorCode, { cause: response });
}
