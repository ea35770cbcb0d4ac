import { useEffect, useState } from "react";
import { useServices } from "../context/ServicesContext";
import { isQuarantineKey } from "../storage/keys";

export function useHasQuarantinedData() {
  const { storage } = useServices();
  const [hasData, setHasData] = useState(false);
  useEffect(() => {
    storage.getAllKeys().then(
      (keys) => setHasData(keys.some(isQuarantineKey)),
      () => setHasData(false),
    );
  }, [storage]);
  return hasData;
}
