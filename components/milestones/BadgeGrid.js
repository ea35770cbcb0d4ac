import { router } from "expo-router";
import { useState } from "react";
import { splitIntoRows } from "../../utils/arrays";
import { Column, Row } from "../ui";
import { BadgeDialog } from "./BadgeDialog";
import { BadgeTile } from "./BadgeTile";

export function BadgeGrid({ badges }) {
  const [selectedDays, setSelectedDays] = useState(null);
  const selectedBadge = badges.find(({ days }) => days === selectedDays);

  function openBadge({ days, state }) {
    if (state === "premium") router.navigate("/paywall");
    else setSelectedDays(days);
  }

  return (
    <Column gap="sm">
      {splitIntoRows(badges, 3).map((row) => (
        <Row key={row[0].days} gap="sm" align="stretch">
          {row.map((badge) => (
            <BadgeTile key={badge.days} badge={badge} onPress={() => openBadge(badge)} />
          ))}
        </Row>
      ))}
      {selectedBadge && <BadgeDialog badge={selectedBadge} onClose={() => setSelectedDays(null)} />}
    </Column>
  );
}
