import { layout } from "../../design";
import { useGutter } from "../../hooks/useGutter";
import { Column } from "./Flex";

/** A Column between the gutters, centred and limited in width on a tablet. */
export function ContentColumn({ style, ...props }) {
  const columnStyle = {
    width: "100%",
    maxWidth: layout.maxContentWidth,
    alignSelf: "center",
    paddingHorizontal: useGutter(),
  };
  return <Column style={[columnStyle, style]} {...props} />;
}
