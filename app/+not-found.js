import { router } from "expo-router";
import { InterruptionScreen } from "../components/shell/InterruptionScreen";
import { Button } from "../components/ui";
import { useFirstRoute } from "../hooks/useGoBack";

export default function NotFoundRoute() {
  const firstRoute = useFirstRoute();
  return (
    <InterruptionScreen
      icon="compass"
      title="There’s nothing here"
      message="That link doesn’t lead anywhere in Morrow. Everything of yours is where you left it."
    >
      <Button label="Back to Morrow" onPress={() => router.dismissTo(firstRoute)} />
    </InterruptionScreen>
  );
}
