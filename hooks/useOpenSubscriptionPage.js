import { BILLING_ERROR_MESSAGES } from "../constants/errorMessages";
import { useServices } from "../context/ServicesContext";
import { useOpenUrl } from "./useOpenUrl";

export function useOpenSubscriptionPage() {
  const { billing } = useServices();
  const openUrl = useOpenUrl();
  return () => openUrl(billing.managementUrl, BILLING_ERROR_MESSAGES.unavailable);
}
