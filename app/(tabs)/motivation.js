import { router } from "expo-router";
import { GoalSection } from "../../components/motivation/GoalSection";
import { QuoteDeck } from "../../components/motivation/QuoteDeck";
import { LockedState } from "../../components/paywall/LockedState";
import { Button, Heading, Row, Screen } from "../../components/ui";
import { useIsPremium } from "../../context/useIsPremium";

export default function MotivationRoute() {
  const isPremium = useIsPremium();
  return (
    <Screen hasTabBar>
      <Row wrap justify="space-between">
        <Heading title="Motivation" subtitle="Something to hold on to." />
        {isPremium && (
          <Button
            variant="link"
            label="Favourites"
            onPress={() => router.navigate("/favourites")}
          />
        )}
      </Row>
      {isPremium ? (
        <>
          <QuoteDeck />
          <GoalSection />
        </>
      ) : (
        <LockedState feature="motivation" />
      )}
    </Screen>
  );
}
