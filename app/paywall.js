import { useState } from "react";
import { BenefitList } from "../components/paywall/BenefitList";
import { PaywallHero } from "../components/paywall/PaywallHero";
import { PaywallLinks } from "../components/paywall/PaywallLinks";
import { PlanPicker } from "../components/paywall/PlanPicker";
import { PurchaseAction } from "../components/paywall/PurchaseAction";
import { Button, MessageCard, Notice, Screen } from "../components/ui";
import { PREMIUM_BENEFITS } from "../constants/premiumFeatures";
import { useIsPremium } from "../context/useIsPremium";
import { useCheckout } from "../hooks/useCheckout";
import { useGoBack } from "../hooks/useGoBack";
import { usePlans } from "../hooks/usePlans";

export default function PaywallRoute() {
  const isPremium = useIsPremium();
  const goBack = useGoBack();
  const { status, plans, reloadPlans } = usePlans();
  const { outcome, isWaitingForStore, startPurchase, startRestore } = useCheckout();
  const [selectedIndex, setSelectedIndex] = useState(0);

  const footer = (
    <>
      {outcome?.message && (
        <Notice kind={outcome.isError ? "error" : "status"} message={outcome.message} />
      )}
      {isPremium ? (
        <Button label="Done" onPress={goBack} />
      ) : (
        <PurchaseAction
          status={status}
          plan={plans[selectedIndex]}
          isWaitingForStore={isWaitingForStore}
          onPurchase={startPurchase}
        />
      )}
    </>
  );

  return (
    <Screen gap="xl" hero={<PaywallHero onClose={goBack} />} footer={footer}>
      <BenefitList benefits={PREMIUM_BENEFITS} />
      {isPremium ? (
        <MessageCard
          icon="circleCheck"
          tone="success"
          title="You have Premium"
          message="All of this is yours. Thank you for supporting Morrow."
        />
      ) : (
        <PlanPicker
          status={status}
          plans={plans}
          selectedIndex={selectedIndex}
          disabled={isWaitingForStore}
          onSelect={setSelectedIndex}
          onRetry={reloadPlans}
        />
      )}
      <PaywallLinks canRestore={!isWaitingForStore} onRestore={startRestore} />
    </Screen>
  );
}
