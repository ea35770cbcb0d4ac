import { useFormatter } from "../../context/TimeContext";
import { useActiveDuration, useRemainingText } from "../../hooks/useActiveDuration";
import { getNextTargetDays } from "../../utils/milestones";
import { BadgeArt } from "../artwork/BadgeArt";
import { NextTargetBar } from "../milestones/NextTargetBar";
import { Column, Row, SectionHeading } from "../ui";

export function NextMilestoneRow() {
  const { formatCount } = useFormatter();
  const targetDays = useActiveDuration(getNextTargetDays);
  const remainingText = useRemainingText(targetDays);
  return (
    <Row gap="md">
      <BadgeArt days={targetDays} size={50} />
      <Column grow gap="sm">
        <SectionHeading
          title={`Next: ${formatCount(targetDays, "day")}`}
          detail={`${remainingText} to go`}
        />
        <NextTargetBar />
      </Column>
    </Row>
  );
}
