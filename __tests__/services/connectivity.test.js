import NetInfo from "@react-native-community/netinfo";
import { createConnectivity } from "../../services/connectivity";

jest.mock("@react-native-community/netinfo", () => ({ configure: jest.fn(), fetch: jest.fn() }));

test("the reachability request is disabled before the state is first read", () => {
  createConnectivity();

  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
  expect(NetInfo.fetch).not.toHaveBeenCalled();
});

test.each([
  [false, true],
  [true, false],
  [null, false],
])("with isConnected %s, isOffline resolves to %s", async (isConnected, expected) => {
  NetInfo.fetch.mockResolvedValue({ isConnected, isInternetReachable: false });
  expect(await createConnectivity().isOffline()).toBe(expected);
});
