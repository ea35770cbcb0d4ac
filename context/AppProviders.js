import { DataProvider } from "./DataContext";
import { RecentRestartProvider } from "./RecentRestartContext";
import { ServicesProvider } from "./ServicesContext";
import { AppThemeProvider } from "./ThemeContext";
import { TimeProvider } from "./TimeContext";
import { ToastProvider } from "./ToastContext";

export function AppProviders({ services, children }) {
  return (
    <ServicesProvider services={services}>
      <DataProvider>
        <TimeProvider>
          <AppThemeProvider>
            <ToastProvider>
              <RecentRestartProvider>{children}</RecentRestartProvider>
            </ToastProvider>
          </AppThemeProvider>
        </TimeProvider>
      </DataProvider>
    </ServicesProvider>
  );
}
