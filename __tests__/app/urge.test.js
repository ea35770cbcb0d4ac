import { screen } from "expo-router/testing-library";
import { AccessibilityInfo } from "react-native";
import messages from "../../assets/content/messages.json";
import { buildEntitlement, buildProfile } from "../../test/builders";
import { setAppState } from "../../test/deviceEvents";
import {
  advanceTime,
  readStoredCollection,
  renderFreeApp,
  renderPremiumApp,
} from "../../test/renderApp";
import { fillField, getButton, pressButtons, pressControl } from "../../test/userActions";
import { completeUrgeSteps, pressUrgeButtons } from "../../test/userFlows";

function renderUrgeFlow(collections) {
  return renderPremiumApp("/urge", collections);
}

/** Advances one second at a time, because React batches the updates within one advanceTime call. */
async function advanceSeconds(secondCount) {
  for (let index = 0; index < secondCount; index++) await advanceTime(1000);
}

test("a free user gets supportive words and Support before what premium adds", async () => {
  const { storage } = await renderFreeApp();
  await pressButtons("I want to drink right now");

  const [firstButton, secondButton] = screen.getAllByRole("button", { name: /Talk to|Premium/ });
  expect(screen).toHavePathname("/urge");
  expect(screen.getByRole("heading", { name: "This will pass." })).toBeOnTheScreen();
  expect(firstButton).toHaveAccessibleName("Talk to someone now");
  expect(secondButton).toHaveAccessibleName("See Premium");
  expect(readStoredCollection(storage, "urgeEvents")).toEqual([]);
});

describe("breathing", () => {
  test("runs three 4-7-8 cycles, with a pulse and an announcement for each phase", async () => {
    const { haptics } = await renderUrgeFlow();
    await advanceSeconds(56);
    expect(screen.getByText("Breath 3 of 3")).toBeOnTheScreen();
    await advanceSeconds(1);
    expect(screen.getByLabelText("Step 2 of 4")).toBeOnTheScreen();

    const cycle = ["Breathe in for 4", "Hold for 7", "Breathe out for 8"];
    const announcements = AccessibilityInfo.announceForAccessibility.mock.calls.flat();
    expect(announcements.filter((text) => cycle.includes(text))).toEqual([
      ...cycle,
      ...cycle,
      ...cycle,
    ]);
    expect(haptics.playPulse).toHaveBeenCalledTimes(9);
  });

  test("pauses in the background", async () => {
    await renderUrgeFlow();
    await advanceSeconds(3);
    await setAppState("background");
    await advanceTime(60_000);
    await setAppState("active");
    expect(screen.getByRole("img", { name: "Breathe in" })).toBeOnTheScreen();

    await advanceSeconds(1);
    expect(screen.getByRole("img", { name: "Hold" })).toBeOnTheScreen();
  });
});

test("the second step shows one of the bundled messages", async () => {
  await renderUrgeFlow();
  await pressUrgeButtons("Skip breathing");
  expect(messages.filter(({ text }) => screen.queryByText(text))).toHaveLength(1);
});

describe("a distraction", () => {
  async function renderDistractions() {
    const distractionItems = [{ id: "tea", text: "Make tea", order: 0 }];
    const services = await renderUrgeFlow({ distractionItems });
    await pressUrgeButtons("Skip breathing", "Continue");
    return services;
  }

  test("can be ticked off", async () => {
    await renderDistractions();
    await pressControl("checkbox", "Make tea");
    expect(screen.getByRole("checkbox", { name: "Make tea" })).toBeChecked();
  });

  test("can be added", async () => {
    const { storage } = await renderDistractions();
    await fillField("Your own distraction", "Call a friend");
    await pressButtons("Add");

    expect(screen.getByRole("checkbox", { name: "Call a friend" })).toBeOnTheScreen();
    expect(readStoredCollection(storage, "distractionItems")[1]).toMatchObject({
      text: "Call a friend",
      order: 1,
    });
  });

  test("stays typed when Continue cannot save it", async () => {
    const { storage } = await renderDistractions();
    await fillField("Your own distraction", "Call a friend");
    storage.shouldFailWrite = () => true;
    await pressUrgeButtons("Continue");

    expect(screen.getByRole("alert")).toHaveTextContent(/couldn’t save/);
    expect(screen.getByLabelText("Your own distraction")).toHaveDisplayValue("Call a friend");
  });

  test("that is typed makes Close ask first", async () => {
    await renderDistractions();
    await fillField("Your own distraction", "Call a friend");
    await pressButtons("Close");
    expect(getButton("Keep editing")).toBeOnTheScreen();
  });

  test("can be removed", async () => {
    const { storage } = await renderDistractions();
    await pressButtons("Edit list", "Remove Make tea");

    expect(screen.getByText(/Your list is empty/)).toBeOnTheScreen();
    expect(readStoredCollection(storage, "distractionItems")).toEqual([]);
  });
});

describe("the reasons step", () => {
  test("shows one reason a card", async () => {
    await renderUrgeFlow({ profile: buildProfile({ reasons: ["My daughter", "Sleep"] }) });
    await pressUrgeButtons("Skip breathing", "Continue", "Continue");
    expect(screen.getByText("My daughter")).toBeOnTheScreen();
    expect(screen.queryByText("Sleep")).not.toBeOnTheScreen();

    await pressUrgeButtons("Next reason");
    expect(screen.getByText("Sleep")).toBeOnTheScreen();
  });

  test("lets a user without reasons write one and return", async () => {
    await renderUrgeFlow();
    await pressUrgeButtons("Skip breathing", "Continue", "Continue", "Write one now");
    await fillField("Reason 1", "Sleep");
    await pressButtons("Save");

    expect(screen.getByLabelText("Step 4 of 4")).toBeOnTheScreen();
    expect(screen.getByText("Sleep")).toBeOnTheScreen();
  });
});

test("leaving early records the steps advanced past, a skipped one included", async () => {
  const { storage } = await renderUrgeFlow();
  await pressUrgeButtons("Skip breathing", "Continue", "Close");

  expect(screen).toHavePathname("/");
  expect(readStoredCollection(storage, "urgeEvents")).toMatchObject([
    { stepsCompleted: 2, passed: null },
  ]);
});

test("a double tap on the last step does not answer the question", async () => {
  const { storage } = await renderUrgeFlow();
  await completeUrgeSteps();
  await pressButtons("Yes, it passed");
  expect(readStoredCollection(storage, "urgeEvents")).toMatchObject([{ passed: null }]);
});

describe('the answer "no"', () => {
  async function renderOngoingUrge() {
    const services = await renderUrgeFlow();
    await completeUrgeSteps();
    await pressUrgeButtons("No, not yet");
    return services;
  }

  test("is recorded, and offers Support and a check-in", async () => {
    const { storage } = await renderOngoingUrge();
    expect(readStoredCollection(storage, "urgeEvents")).toMatchObject([
      { stepsCompleted: 4, passed: false },
    ]);
    expect(getButton("Talk to someone now")).toBeOnTheScreen();

    await pressUrgeButtons("Log a check-in");
    expect(screen).toHavePathname("/check-in");
  });

  test("is kept when the user leaves the next round early", async () => {
    const { storage } = await renderOngoingUrge();
    await pressUrgeButtons("Go another round", "Close");
    expect(readStoredCollection(storage, "urgeEvents")).toMatchObject([{ passed: false }]);
  });

  test("offers another round, which belongs to the same urge event", async () => {
    const { storage } = await renderOngoingUrge();
    await pressUrgeButtons("Go another round");
    await completeUrgeSteps();
    await pressUrgeButtons("Yes, it passed");
    expect(readStoredCollection(storage, "urgeEvents")).toMatchObject([
      { stepsCompleted: 4, passed: true },
    ]);
  });
});

test("expiry does not interrupt a flow in progress, and locks the next one", async () => {
  await renderUrgeFlow({
    entitlement: buildEntitlement({ expiresAt: "2026-05-20T12:00:01.000Z" }),
  });
  await advanceSeconds(2);
  await completeUrgeSteps();
  await pressUrgeButtons("Yes, it passed", "Done", "I want to drink right now");
  expect(getButton("See Premium")).toBeOnTheScreen();
});
