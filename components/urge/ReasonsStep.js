import { router } from "expo-router";
import { useState } from "react";
import { useCollection } from "../../context/DataContext";
import { Button } from "../ui";
import { UrgeScreen } from "./UrgeScreen";
import { TextCard } from "./TextCard";

export function ReasonsStep({ onComplete }) {
  const { reasons } = useCollection("profile");
  const [reasonIndex, setReasonIndex] = useState(0);
  const action =
    reasonIndex < reasons.length - 1 ? (
      <Button label="Next reason" onPress={() => setReasonIndex(reasonIndex + 1)} />
    ) : (
      <Button label="Continue" onPress={onComplete} />
    );

  return (
    <UrgeScreen
      stepNumber={4}
      announcement={reasons[reasonIndex]}
      title="Remember why."
      subtitle="In your own words."
      actions={action}
    >
      {reasons.length > 0 ? (
        <TextCard
          icon="heart"
          text={reasons[reasonIndex]}
          caption={`Reason ${reasonIndex + 1} of ${reasons.length}`}
        />
      ) : (
        <>
          <TextCard
            icon="sunrise"
            text="Picture tomorrow morning. What would you like to wake up to?"
            caption="You haven’t written any reasons yet."
          />
          <Button
            variant="plain"
            icon="notebookPen"
            label="Write one now"
            onPress={() => router.navigate("/settings/reasons")}
          />
        </>
      )}
    </UrgeScreen>
  );
}
