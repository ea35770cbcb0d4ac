import { CheckInCard } from "../../components/home/CheckInCard";
import { ClockNotice } from "../../components/home/ClockNotice";
import { CounterHero } from "../../components/home/CounterHero";
import { DraftReminder } from "../../components/home/DraftReminder";
import { HomeActions } from "../../components/home/HomeActions";
import { NextMilestoneRow } from "../../components/home/NextMilestoneRow";
import { RestartFollowUp } from "../../components/home/RestartFollowUp";
import { SavingsTiles } from "../../components/home/SavingsTiles";
import { SupportCard } from "../../components/home/SupportCard";
import { Screen } from "../../components/ui";
import { useSupportPrompt } from "../../hooks/useSupportPrompt";

export default function HomeRoute() {
  const { promptId, dismissPrompt } = useSupportPrompt();
  const hero = (
    <>
      {promptId && <SupportCard onDismiss={dismissPrompt} />}
      <CounterHero />
    </>
  );

  return (
    <Screen hasTabBar gap="md" hero={hero} footer={<HomeActions />} scrollKey={promptId}>
      <ClockNotice />
      <RestartFollowUp />
      <DraftReminder />
      <NextMilestoneRow />
      <SavingsTiles />
      <CheckInCard />
    </Screen>
  );
}
