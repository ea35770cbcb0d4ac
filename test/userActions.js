import { fireEvent, screen } from "expo-router/testing-library";
import { Platform } from "react-native";
import { advanceTime } from "./renderApp";

export function getButton(name) {
  return screen.getByRole("button", { name });
}

export function getTab(name) {
  return screen.getByRole(Platform.select({ ios: "button", android: "tab" }), { name });
}

export function queryButton(name) {
  return screen.queryByRole("button", { name });
}

export async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime();
}

export function pressControl(role, name) {
  return pressElement(screen.getByRole(role, { name }));
}

export async function pressButtons(...names) {
  for (const name of names) await pressControl("button", name);
}

export async function pressTabs(...names) {
  for (const name of names) await pressElement(getTab(name));
}

/** Replaces the text of the field with `label`, then blurs it. */
export async function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  fireEvent(screen.getByLabelText(label), "blur", { nativeEvent: {} });
  await advanceTime();
}

/** Opens the picker of the field named `fieldName` and picks `instant` (milliseconds or ISO). */
export async function pickInstant(fieldName, instant) {
  await pressButtons(fieldName);
  fireEvent(screen.getByTestId("date-picker"), "change", new Date(instant).getTime());
  await advanceTime();
}

/** Sends `actionName`, "increment" or "decrement", to the urge slider `stepCount` times. */
export function adjustUrge(actionName, stepCount) {
  for (let index = 0; index < stepCount; index++) {
    fireEvent(screen.getByRole("adjustable"), "accessibilityAction", {
      nativeEvent: { actionName },
    });
  }
}
