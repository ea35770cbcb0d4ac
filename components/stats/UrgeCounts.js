import { useFormatter } from "../../context/TimeContext";
import { pluralizeNoun } from "../../utils/text";
import { Card, Column, Row, SectionHeading, Text } from "../ui";

function Count({ count, label, color, testID }) {
  const { formatNumber } = useFormatter();
  return (
    <Column accessible grow>
      <Text variant="figure" color={color} testID={testID}>
        {formatNumber(count)}
      </Text>
      <Text variant="label" color="textMuted">
        {label}
      </Text>
    </Column>
  );
}

export function UrgeCounts({ totalCount, passedCount }) {
  return (
    <Card gap="sm">
      <SectionHeading title="With the urge button" />
      <Row gap="md" align="flex-start">
        <Count
          count={totalCount}
          label={`${pluralizeNoun(totalCount, "urge")} faced`}
          testID="urge-count"
        />
        <Count count={passedCount} label="passed" color="success" testID="urge-passed-count" />
      </Row>
    </Card>
  );
}
