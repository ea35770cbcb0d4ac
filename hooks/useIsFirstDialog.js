import { useId, useLayoutEffect } from "react";
import { create } from "zustand";

const useDialogQueue = create(() => ({ dialogIds: [] }));

/** iOS presents one modal at a time, so each mounted dialog waits for the earlier ones. */
export function useIsFirstDialog() {
  const id = useId();
  useLayoutEffect(() => {
    useDialogQueue.setState(({ dialogIds }) => ({ dialogIds: [...dialogIds, id] }));
    return () => {
      useDialogQueue.setState(({ dialogIds }) => ({
        dialogIds: dialogIds.filter((otherId) => otherId !== id),
      }));
    };
  }, [id]);
  return useDialogQueue(({ dialogIds }) => dialogIds[0] === id);
}
