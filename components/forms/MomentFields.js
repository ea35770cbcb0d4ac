import { useEffect, useState } from "react";
import { Keyboard, StyleSheet } from "react-native";
import { useServices } from "../../context/ServicesContext";
import { useAppTheme } from "../../context/ThemeContext";
import { useFormatter, useTimeValue } from "../../context/TimeContext";
import { floorToMinute } from "../../utils/momentInput";
import { Button, Column, FieldError, Row, SelectField } from "../ui";

/** A date field and a time field over one inline picker. `moment` is from useMomentInput. */
export function MomentFields({ moment, dateLabel = "Date" }) {
  const { DatePicker } = useServices();
  const theme = useAppTheme();
  const formatter = useFormatter();
  const [openMode, setOpenMode] = useState(null);
  const currentMinute = useTimeValue(floorToMinute);
  const instant = moment.pickedInstant ?? currentMinute;
  const dateKey = formatter.getLocalDate(instant);
  const errorMessages = {
    future: "That’s in the future. Choose a moment up to now.",
    beforeMinimum: `That’s too early. Choose a moment from ${formatter.formatDateTime(moment.minimum)} onwards.`,
  };
  // The time wheels have no bounds: they pass through invalid times on the way to a valid one.
  const bounds = openMode === "date" && {
    minimum: Math.min(floorToMinute(moment.minimum), currentMinute),
    maximum: currentMinute,
  };

  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () => setOpenMode(null));
    return () => subscription.remove();
  }, []);

  function getSelectProps(mode) {
    return {
      expanded: openMode === mode,
      hasError: moment.error !== null,
      style: styles.field,
      onPress() {
        Keyboard.dismiss();
        setOpenMode(openMode === mode ? null : mode);
      },
    };
  }

  return (
    <Column gap="sm">
      <Row wrap gap="md" align="flex-end">
        <SelectField
          label={dateLabel}
          icon="calendar"
          value={
            formatter.getRelativeDayName(dateKey) ?? formatter.formatDate(dateKey, "shortWithYear")
          }
          {...getSelectProps("date")}
        />
        <SelectField
          label="Time"
          icon="clock"
          value={formatter.formatTime(instant)}
          {...getSelectProps("time")}
        />
      </Row>
      <FieldError message={errorMessages[moment.error]} />
      {openMode && (
        <Column align="center">
          <DatePicker
            key={openMode}
            mode={openMode}
            value={instant}
            theme={theme}
            onChange={(pickedInstant) => moment.setPickedInstant(floorToMinute(pickedInstant))}
            {...bounds}
          />
        </Column>
      )}
      {moment.pickedInstant !== null && (
        <Button
          variant="link"
          label="Use right now"
          onPress={() => moment.setPickedInstant(null)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, maxWidth: "100%" } });
