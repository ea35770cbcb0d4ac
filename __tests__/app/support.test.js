import { screen } from "expo-router/testing-library";
import { Linking } from "react-native";
import { renderFreeApp } from "../../test/renderApp";
import { pressButtons, pressElement } from "../../test/userActions";

test.each([
  ["en-US", "tel:18006624357", "tel:911"],
  ["en-GB", "tel:03001231110", "tel:999"],
  ["en-IE", "tel:1800459459", "tel:112"],
  ["fr-CA", "tel:988", "tel:911"],
  ["en-AU", "tel:1800250015", "tel:000"],
  ["en-NZ", "tel:0800787797", "tel:111"],
])(
  "in %s the first helpline calls %s, and %s in an emergency",
  async (locale, helplineUrl, emergencyUrl) => {
    await renderFreeApp("/support", {}, { locale });
    await pressElement(screen.getAllByRole("button", { name: /^Call / })[0]);
    await pressElement(screen.getAllByRole("button", { name: /^In an emergency/ })[0]);
    expect(Linking.openURL.mock.calls).toEqual([[helplineUrl], [emergencyUrl]]);
  },
);

test("a region without a helpline gets general advice first", async () => {
  await renderFreeApp("/support", {}, { locale: "ja-JP" });
  const [firstAdvice] = screen.getAllByText(/local emergency number|^Call \d/);
  expect(firstAdvice).toHaveTextContent(/local emergency number/);
});

test("a call that cannot start shows the number to dial", async () => {
  await renderFreeApp("/support");
  Linking.openURL.mockRejectedValue(new Error("No activity handles tel: URLs"));
  await pressButtons("Call 1-800-662-4357");
  expect(screen.getByRole("alert")).toHaveTextContent(/dial 1-800-662-4357/);
});
