import { useFonts } from "expo-font";
import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import { AppProviders } from "./context/AppProviders";
import { useDataStatus } from "./context/DataContext";

const FONTS = {
  "Figtree-Regular": require("./assets/fonts/Figtree-Regular.ttf"),
  "Figtree-SemiBold": require("./assets/fonts/Figtree-SemiBold.ttf"),
  "Figtree-Bold": require("./assets/fonts/Figtree-Bold.ttf"),
  "Fraunces-SemiBold": require("./assets/fonts/Fraunces-SemiBold.ttf"),
};

// One element for every render: ExpoRoot remounts every screen when it renders again.
const routerElement = <ExpoRoot context={require.context("./app")} />;

SplashScreen.preventAutoHideAsync();

function Routes() {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const status = useDataStatus();
  const isReady = (areFontsLoaded || Boolean(fontError)) && status !== "loading";

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady ? routerElement : null;
}

/** The root of both entry points. `children` are drawn over the routes. */
export function AppRoot({ services, children }) {
  return (
    <AppProviders services={services}>
      <Routes />
      {children}
    </AppProviders>
  );
}
