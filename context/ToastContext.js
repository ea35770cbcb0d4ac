import { createContext, useCallback, useContext, useEffect, useState } from "react";

const TOAST_DURATION_MS = 5000;

const ToastContext = createContext(null);
const ShowToastContext = createContext(null);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const showToast = useCallback((message) => setToast({ message }), []);

  useEffect(() => {
    if (!toast) return undefined;
    const timeoutId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ShowToastContext value={showToast}>
      <ToastContext value={toast}>{children}</ToastContext>
    </ShowToastContext>
  );
}

export function useShowToast() {
  return useContext(ShowToastContext);
}

export function useToastMessage() {
  return useContext(ToastContext)?.message;
}
