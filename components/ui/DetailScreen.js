import { useGoBack } from "../../hooks/useGoBack";
import { CircleButton } from "./CircleButton";
import { Heading } from "./Heading";
import { Screen } from "./Screen";

/** A Screen above the tabs, with a back button and a title. */
export function DetailScreen({ title, subtitle, children, ...screenProps }) {
  const goBack = useGoBack();
  return (
    <Screen
      header={<CircleButton icon="chevronLeft" label="Back" onPress={goBack} />}
      {...screenProps}
    >
      <Heading title={title} subtitle={subtitle} />
      {children}
    </Screen>
  );
}
