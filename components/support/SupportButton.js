import { router } from "expo-router";
import { Button } from "../ui";

export function SupportButton(props) {
  return (
    <Button label="Talk to someone now" onPress={() => router.navigate("/support")} {...props} />
  );
}
