import { PRODUCT_IDS } from "../../constants/billing";
import { DEFAULT_THEME, THEME_OPTIONS } from "../../constants/themes";
import { useCollection } from "../../context/DataContext";
import { useShowToast } from "../../context/ToastContext";
import { useIsPremium } from "../../context/useIsPremium";
import { useOpenSubscriptionPage } from "../../hooks/useOpenSubscriptionPage";
import { useStoreRequests } from "../../hooks/useStoreRequests";
import { useTask } from "../../hooks/useTask";
import { ListGroup, ListRow } from "../ui";
import { LinkRow } from "./LinkRow";

const STATUS_BY_PRODUCT_ID = {
  [PRODUCT_IDS.monthly]: "Active, monthly",
  [PRODUCT_IDS.yearly]: "Active, yearly",
};

function RestoreRow() {
  const { restorePurchases } = useStoreRequests();
  const { runTask, isRunning } = useTask();
  const showToast = useShowToast();

  async function restoreAndReport() {
    const { message } = await restorePurchases();
    if (message) showToast(message);
  }

  return (
    <ListRow
      icon="refreshCw"
      label="Restore purchases"
      value={isRunning && "Checking…"}
      aria-busy={isRunning}
      onPress={() => runTask(restoreAndReport)}
    />
  );
}

export function PremiumGroup() {
  const isPremium = useIsPremium();
  const entitlement = useCollection("entitlement");
  const { theme } = useCollection("profile");
  const openSubscriptionPage = useOpenSubscriptionPage();

  return (
    <ListGroup title="Premium">
      <LinkRow
        icon="sparkles"
        label="Morrow Premium"
        value={isPremium ? (STATUS_BY_PRODUCT_ID[entitlement.productId] ?? "Active") : "Not active"}
        href="/paywall"
      />
      <LinkRow
        icon="palette"
        label="Theme"
        value={THEME_OPTIONS[isPremium ? theme : DEFAULT_THEME].label}
        href="/settings/theme"
      />
      <ListRow icon="creditCard" label="Manage subscription" onPress={openSubscriptionPage} />
      <RestoreRow />
    </ListGroup>
  );
}
