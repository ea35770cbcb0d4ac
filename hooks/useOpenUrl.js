import { Linking } from "react-native";
import { useShowToast } from "../context/ToastContext";

export function useOpenUrl() {
  const showToast = useShowToast();
  return async function openUrl(url, failureMessage) {
    try {
      await Linking.openURL(url);
    } catch {
      showToast(failureMessage);
    }
  };
}
