import { LockedState } from "../../components/paywall/LockedState";
import { ThemePicker } from "../../components/settings/ThemePicker";
import { DetailScreen } from "../../components/ui";
import { useIsPremium } from "../../context/useIsPremium";

export default function ThemeRoute() {
  const isPremium = useIsPremium();
  return (
    <DetailScreen title="Theme" subtitle="The same sunrise, in another light.">
      {isPremium ? <ThemePicker /> : <LockedState feature="themes" />}
    </DetailScreen>
  );
}
