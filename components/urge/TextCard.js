import { radius } from "../../design";
import { Card, FadeIn, IconDisc, Text } from "../ui";

const LONG_TEXT_LENGTH = 90;

export function TextCard({ icon, text, caption }) {
  return (
    <FadeIn key={text}>
      <Card
        accessible
        padding="xxl"
        gap="lg"
        align="center"
        justify="center"
        style={{ minHeight: 260, borderRadius: radius.sheet }}
      >
        <IconDisc name={icon} size={52} />
        <Text variant={text.length > LONG_TEXT_LENGTH ? "quote" : "figure"} align="center">
          {text}
        </Text>
        {caption && (
          <Text variant="label" color="textMuted" align="center">
            {caption}
          </Text>
        )}
      </Card>
    </FadeIn>
  );
}
