import { useState } from "react";
import { useCollection } from "../../context/DataContext";
import { useFormatter } from "../../context/TimeContext";
import { findActiveStreak } from "../../utils/streaks";
import { UndoRestartDialog } from "../restart/UndoRestartDialog";
import { ListGroup, ListRow } from "../ui";
import { LinkRow } from "./LinkRow";

export function JourneyGroup() {
  const { drinksPerDay, costPerDrink, currency, reasons } = useCollection("profile");
  const streaks = useCollection("streaks");
  const { formatLocalDate, formatMoney, formatNumber } = useFormatter();
  const [isConfirmingUndo, setIsConfirmingUndo] = useState(false);

  return (
    <>
      <ListGroup title="Your journey">
        <LinkRow
          icon="calendar"
          label="Change start"
          value={formatLocalDate(findActiveStreak(streaks).startAt)}
          href="/settings/start"
        />
        <LinkRow
          icon="piggyBank"
          label="Usual drinking"
          value={`${formatNumber(drinksPerDay)} a day · ${formatMoney(costPerDrink, currency)}`}
          href="/settings/baseline"
        />
        <LinkRow
          icon="heart"
          label="Your reasons"
          value={reasons.length > 0 ? formatNumber(reasons.length) : "None yet"}
          href="/settings/reasons"
        />
        {streaks.length > 1 && (
          <ListRow
            icon="undo"
            label="Undo the last restart"
            testID="restart-undo"
            onPress={() => setIsConfirmingUndo(true)}
          />
        )}
      </ListGroup>
      {isConfirmingUndo && <UndoRestartDialog onClose={() => setIsConfirmingUndo(false)} />}
    </>
  );
}
