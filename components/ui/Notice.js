import { SAVE_ERROR_MESSAGE } from "../../constants/errorMessages";
import { radius } from "../../design";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { Card } from "./Card";
import { Row } from "./Flex";
import { Icon } from "./Icon";
import { Text } from "./Text";

const KINDS = {
  hint: { icon: "info", color: "textMuted" },
  status: { icon: "info", color: "text", role: "alert" },
  error: { icon: "circleAlert", color: "danger", role: "alert" },
};

/** An inline message. The screen reader announces the kinds "status" and "error". */
export function Notice({ kind = "hint", message, testID }) {
  const { icon, color, role } = KINDS[kind];
  useAnnouncement(role && message);
  return (
    <Card tone="surfaceMuted" padding="md" style={{ borderRadius: radius.lg }}>
      <Row gap="sm" align="flex-start">
        <Icon name={icon} color={color} size={18} />
        <Text role={role} testID={testID} variant={role ? "control" : "label"} color={color} grow>
          {message}
        </Text>
      </Row>
    </Card>
  );
}

export function SaveErrorNotice({ error }) {
  return error ? <Notice kind="error" message={SAVE_ERROR_MESSAGE} /> : null;
}
