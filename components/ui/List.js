import { Children, Fragment } from "react";
import { StyleSheet, View } from "react-native";
import { useAppTheme } from "../../context/ThemeContext";
import { spacing } from "../../design";
import { Card } from "./Card";
import { Column, Row } from "./Flex";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** A card of rows with dividers between them, under an optional `title`. */
export function ListGroup({ title, children }) {
  const { colors } = useAppTheme();
  return (
    <Column gap="sm">
      {title && (
        <Text role="heading" variant="eyebrow" color="textMuted">
          {title}
        </Text>
      )}
      <Card gap="none" style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={{ height: 1, backgroundColor: colors.divider }} />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}

export function ListRow({ icon, label, value, destructive, ...props }) {
  return (
    <Touchable aria-label={value ? `${label}, ${value}` : label} style={styles.row} {...props}>
      <Row gap="md">
        <Icon name={icon} color={destructive ? "danger" : "accent"} />
        <Row grow wrap justify="space-between" style={styles.texts}>
          <Text variant="field" color={destructive ? "danger" : "text"}>
            {label}
          </Text>
          {value && (
            <Text variant="label" color="textMuted">
              {value}
            </Text>
          )}
        </Row>
        <Icon name="chevronRight" color="textMuted" size={18} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0, paddingBottom: 0 },
  row: { minHeight: 50, paddingVertical: spacing.sm },
  texts: { columnGap: spacing.sm },
});
