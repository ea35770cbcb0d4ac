import { screen } from "expo-router/testing-library";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import quotes from "../../../assets/content/quotes.json";
import { getTimestampDaysAgo } from "../../../test/builders";
import { resumeApp } from "../../../test/deviceEvents";
import { advanceTime, readStoredCollection, renderPremiumApp } from "../../../test/renderApp";
import { fillField, getButton, pressButtons, pressControl } from "../../../test/userActions";

function getDisplayedQuote() {
  const { children } = screen.getByTestId("quote-text").props;
  return quotes.find(({ text }) => children.includes(text));
}

async function swipeQuote(translationX) {
  fireGestureHandler(getByGestureTestId("quote-swipe"), [
    { state: State.BEGAN },
    { state: State.ACTIVE, translationX },
    { state: State.END, translationX, velocityX: 0 },
  ]);
  await advanceTime(500);
}

describe("the quote deck", () => {
  test("advances on a swipe left and returns on a swipe right", async () => {
    await renderPremiumApp("/motivation");
    const firstQuote = getDisplayedQuote();
    await swipeQuote(-200);
    expect(getDisplayedQuote().id).not.toBe(firstQuote.id);

    await swipeQuote(200);
    expect(getDisplayedQuote().id).toBe(firstQuote.id);
  });

  test("keeps its quote after a short drag", async () => {
    await renderPremiumApp("/motivation");
    const firstQuote = getDisplayedQuote();
    await swipeQuote(-30);
    expect(getDisplayedQuote().id).toBe(firstQuote.id);
  });

  test("has buttons as an alternative to swiping", async () => {
    await renderPremiumApp("/motivation");
    const firstQuote = getDisplayedQuote();
    await pressButtons("Next quote");
    expect(getDisplayedQuote().id).not.toBe(firstQuote.id);

    await pressButtons("Previous quote");
    expect(getDisplayedQuote().id).toBe(firstQuote.id);
  });

  test("stores a favourite and lists it in Favourites", async () => {
    const { storage } = await renderPremiumApp("/motivation");
    const { id, text } = getDisplayedQuote();
    await pressButtons("Add to favourites", "Favourites");

    expect(screen).toHavePathname("/favourites");
    expect(screen.getByText(text)).toBeOnTheScreen();
    expect(readStoredCollection(storage, "quoteFavourites")).toEqual([{ quoteId: id }]);
  });

  test("has no favourites after the last one is removed", async () => {
    await renderPremiumApp("/motivation", { quoteFavourites: [{ quoteId: quotes[0].id }] });
    await pressButtons("Favourites", "Remove from favourites", "Back", "Favourites");
    expect(screen.getByText("No favourites yet")).toBeOnTheScreen();
  });
});

describe("the goal, with 200.00 saved", () => {
  function renderGoal(overrides) {
    const createdAt = getTimestampDaysAgo(5);
    const goal = {
      id: "goal",
      title: "A bicycle",
      targetAmount: 400,
      emoji: "",
      createdAt,
      reachedAt: null,
      ...overrides,
    };
    return renderPremiumApp("/motivation", { goals: [goal] });
  }

  test("is created with a title, a target and an emoji, and shows its forecast", async () => {
    const { storage } = await renderPremiumApp("/motivation");
    await pressButtons("Choose a reward");
    await fillField("What would you like?", "A bicycle");
    await fillField("What does it cost?", "400");
    await pressControl("radio", "Bicycle");
    await pressButtons("Save reward");

    expect(screen.getByText("$200.00 of $400.00")).toBeOnTheScreen();
    expect(screen.getByText(/yours on May 30/)).toBeOnTheScreen();
    expect(readStoredCollection(storage, "goals")).toMatchObject([
      { title: "A bicycle", targetAmount: 400, emoji: "🚲", reachedAt: null },
    ]);
  });

  test("needs a title and a target above 0", async () => {
    const { storage } = await renderPremiumApp("/goal");
    await fillField("What does it cost?", "0");
    await pressButtons("Save reward");

    expect(screen.getByRole("alert", { name: "Give your reward a name." })).toBeOnTheScreen();
    expect(screen.getByRole("alert", { name: /amount above 0/ })).toBeOnTheScreen();
    expect(readStoredCollection(storage, "goals")).toEqual([]);
  });

  test("records reachedAt once, when it is first seen reached", async () => {
    const { storage } = await renderGoal({ targetAmount: 210 });
    await resumeApp("2026-05-21T12:00Z");
    await resumeApp("2026-05-22T12:00Z");

    expect(screen.getByText("Goal reached")).toBeOnTheScreen();
    expect(readStoredCollection(storage, "goals")[0].reachedAt).toBe("2026-05-21T12:00:00.000Z");
  });

  test("clears reachedAt when its target is edited", async () => {
    const { storage } = await renderGoal({ targetAmount: 100, reachedAt: getTimestampDaysAgo(5) });
    await pressButtons("Edit reward");
    await fillField("What does it cost?", "800");
    await pressButtons("Save reward");

    expect(screen.getByTestId("goal-percent")).toHaveTextContent("25%");
    expect(readStoredCollection(storage, "goals")).toMatchObject([
      { id: "goal", targetAmount: 800, reachedAt: null },
    ]);
  });

  test("is removed after confirmation", async () => {
    const { storage } = await renderGoal();
    await pressButtons("Edit reward", "Remove this reward", "Remove");

    expect(getButton("Choose a reward")).toBeOnTheScreen();
    expect(readStoredCollection(storage, "goals")).toEqual([]);
  });
});
