export const SAVE_ERROR_MESSAGE =
  "Morrow couldn’t save that, so nothing has changed. Check that your phone has free space, then try again.";

export const BILLING_ERROR_MESSAGES = {
  unavailable: "Store unavailable, try again later",
  refused: "The store couldn’t complete that. Please check your store account.",
  cancelled: null,
};
