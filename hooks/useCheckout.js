import { useState } from "react";
import { useShowToast } from "../context/ToastContext";
import { useIsPremium } from "../context/useIsPremium";
import { useGoBack } from "./useGoBack";
import { useStoreRequests } from "./useStoreRequests";
import { useTask } from "./useTask";

/** The Paywall's requests. Success leaves the screen; any other result is kept in `outcome`. */
export function useCheckout() {
  const { purchaseProduct, restorePurchases } = useStoreRequests();
  const { runTask, isRunning } = useTask();
  const showToast = useShowToast();
  const goBack = useGoBack();
  const [outcome, setOutcome] = useState(null);
  // Premium can start after the request has ended, when a pending purchase is approved.
  const isOutcomeStale = useIsPremium() && !outcome?.isError;

  function runRequest(sendRequest) {
    runTask(async () => {
      setOutcome(null);
      const result = await sendRequest();
      if (result.isPremium) {
        showToast(result.message);
        goBack();
      } else {
        setOutcome(result);
      }
    });
  }

  return {
    outcome: isOutcomeStale ? null : outcome,
    isWaitingForStore: isRunning,
    startPurchase: (productId) => runRequest(() => purchaseProduct(productId)),
    startRestore: () => runRequest(restorePurchases),
  };
}
