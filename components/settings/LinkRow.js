import { router } from "expo-router";
import { ListRow } from "../ui";

export function LinkRow({ href, ...rowProps }) {
  return <ListRow onPress={() => router.navigate(href)} {...rowProps} />;
}
