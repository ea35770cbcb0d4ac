import { useState } from "react";
import messages from "../../assets/content/messages.json";
import { Button } from "../ui";
import { UrgeScreen } from "./UrgeScreen";
import { TextCard } from "./TextCard";

export function MessageStep({ onComplete }) {
  const [messageIndex, setMessageIndex] = useState(() =>
    Math.floor(Math.random() * messages.length),
  );
  return (
    <UrgeScreen
      stepNumber={2}
      announcement={messages[messageIndex].text}
      title="Read this slowly."
      subtitle="There’s no hurry."
      actions={<Button label="Continue" onPress={onComplete} />}
    >
      <TextCard icon="heartHandshake" text={messages[messageIndex].text} />
      <Button
        variant="plain"
        icon="refreshCw"
        label="Show me another"
        onPress={() => setMessageIndex((messageIndex + 1) % messages.length)}
      />
    </UrgeScreen>
  );
}
