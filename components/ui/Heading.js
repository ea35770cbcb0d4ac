import { Column, Row } from "./Flex";
import { ShrinkToFit } from "./ShrinkToFit";
import { Text } from "./Text";

/** A screen's title. A one-word title cannot wrap, so it shrinks to fit. */
export function Heading({ title, subtitle, align, subtitleColor = "textMuted" }) {
  const titleText = (
    <Text role="heading" variant="title" align={align}>
      {title}
    </Text>
  );
  return (
    <Column style={{ maxWidth: "100%" }}>
      {title.includes(" ") ? titleText : <ShrinkToFit>{titleText}</ShrinkToFit>}
      {subtitle && (
        <Text color={subtitleColor} align={align}>
          {subtitle}
        </Text>
      )}
    </Column>
  );
}

/** A section's title, with a muted `detail` or other `children` at the end of its line. */
export function SectionHeading({ title, detail, children }) {
  return (
    <Row wrap gap="xs" justify="space-between">
      <Text role="heading" variant="section">
        {title}
      </Text>
      {detail && (
        <Text variant="label" color="textMuted">
          {detail}
        </Text>
      )}
      {children}
    </Row>
  );
}
