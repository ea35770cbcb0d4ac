import { useTimeValue } from "../../context/TimeContext";
import { Text } from "./Text";

/** Shows `getText(now)`. A tick re-renders only this element, and only if the text changed. */
export function LiveText({ getText, ...textProps }) {
  const text = useTimeValue(getText);
  return <Text {...textProps}>{text}</Text>;
}
