import { useActiveDuration } from "../../hooks/useActiveDuration";
import { getNextTargetPercent } from "../../utils/milestones";
import { ProgressBar } from "../ui";

export function NextTargetBar() {
  const percent = useActiveDuration(getNextTargetPercent);
  return <ProgressBar percent={percent} label="Progress to the next milestone" />;
}
