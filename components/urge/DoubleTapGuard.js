import { useEffect, useState } from "react";
import { Column } from "../ui";

const DOUBLE_TAP_MS = 350;

/** Ignores touches just after mount, so that a double tap cannot also press the next step's button. */
export function DoubleTapGuard({ children }) {
  const [pointerEvents, setPointerEvents] = useState("none");
  useEffect(() => {
    const timeoutId = setTimeout(() => setPointerEvents("auto"), DOUBLE_TAP_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <Column gap="sm" style={{ pointerEvents }}>
      {children}
    </Column>
  );
}
