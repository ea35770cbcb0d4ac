import { useFormatter } from "../../context/TimeContext";
import { useActiveDuration } from "../../hooks/useActiveDuration";
import { getNextTargetDays, getNextTargetPercent, getTargetName } from "../../utils/milestones";
import { BadgeArt } from "../artwork/BadgeArt";
import { Card, Column, Row, Text } from "../ui";
import { NextTargetBar } from "./NextTargetBar";

export function UpNextCard() {
  const { formatCount } = useFormatter();
  const targetDays = useActiveDuration(getNextTargetDays);
  const percent = useActiveDuration(getNextTargetPercent);
  return (
    <Card>
      <Row gap="md">
        <BadgeArt days={targetDays} size={64} />
        <Column grow gap="sm">
          <Column>
            <Row wrap justify="space-between">
              <Text variant="eyebrow" color="accent">
                Up next
              </Text>
              <Text variant="label" color="textMuted">
                {percent}%
              </Text>
            </Row>
            <Text variant="cardTitle">
              {getTargetName(targetDays)} · {formatCount(targetDays, "day")}
            </Text>
          </Column>
          <NextTargetBar />
        </Column>
      </Row>
    </Card>
  );
}
