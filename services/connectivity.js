import NetInfo from "@react-native-community/netinfo";

export function createConnectivity() {
  // By default NetInfo polls a Google URL on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    /** An unknown connection state is not offline. */
    async isOffline() {
      const { isConnected } = await NetInfo.fetch();
      return isConnected === false;
    },
  };
}
