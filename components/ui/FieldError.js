import { useAnnouncement } from "../../hooks/useAnnouncement";
import { Text } from "./Text";

export function FieldError({ message, grow }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="label" color="danger" grow={grow}>
      {message}
    </Text>
  );
}
