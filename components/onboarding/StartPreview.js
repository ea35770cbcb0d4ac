import { MINUTE_MS } from "../../constants/time";
import { useFormatter, useTimeValue } from "../../context/TimeContext";
import { SunriseCard } from "../artwork/SunriseCard";
import { ShrinkToFit, Text } from "../ui";

/** Shows how long ago `start`, a useMomentInput result, was. */
export function StartPreview({ start }) {
  const { formatDuration } = useFormatter();
  const elapsedText = useTimeValue((now) => {
    const elapsedMs = now - start.getInstant(now);
    return elapsedMs >= MINUTE_MS ? formatDuration(elapsedMs) : null;
  });
  if (start.error) return null;

  return (
    <SunriseCard accessible percent={elapsedText ? 70 : 10} style={{ flexGrow: 1, maxHeight: 340 }}>
      <Text variant="eyebrow">{elapsedText ? "Already yours" : "Day one"}</Text>
      <ShrinkToFit>
        <Text variant="display">{elapsedText ?? "Starts now"}</Text>
      </ShrinkToFit>
    </SunriseCard>
  );
}
