import { RecoveryOptions } from "../components/recovery/RecoveryOptions";
import { InterruptionScreen } from "../components/shell/InterruptionScreen";
import { SupportButton } from "../components/support/SupportButton";
import { Button } from "../components/ui";
import { useRecovery } from "../hooks/useRecovery";

export default function RecoveryRoute() {
  const { isNewerVersion, retryLoad, isRetrying, hasRetried } = useRecovery();
  return (
    <InterruptionScreen
      icon="shieldCheck"
      title="Morrow couldn’t open your history"
      message={
        isNewerVersion
          ? "It was saved by a newer version of Morrow. Update the app to open it. Nothing has been changed."
          : "Nothing has been changed or overwritten. Let’s try once more."
      }
      below={hasRetried && <RecoveryOptions />}
    >
      <Button label="Try again" testID="storage-retry" busy={isRetrying} onPress={retryLoad} />
      <SupportButton variant="plain" label="Find a helpline" />
    </InterruptionScreen>
  );
}
