import { Button } from "../ui";
import { InterruptionScreen } from "./InterruptionScreen";

export function CrashScreen({ retry }) {
  return (
    <InterruptionScreen
      icon="refreshCw"
      title="Morrow stumbled"
      message="That was the app, not you. Your days and everything you saved are still here."
    >
      <Button label="Try again" onPress={retry} />
    </InterruptionScreen>
  );
}
