import messages from "../../assets/content/messages.json";
import quotes from "../../assets/content/quotes.json";

const ID_PATTERN = /^[a-z]+(-[a-z]+)*$/;
// Matches prefixes, so that inflections such as "failure" and "addiction" match too.
const AVOIDED_WORD_PATTERN = /\b(fail|lost|ruin|clean|alcoholic|addict|cheers)/i;

describe.each([
  { name: "quotes", entries: quotes, minimumCount: 60, maximumLength: 120 },
  { name: "messages", entries: messages, minimumCount: 30, maximumLength: 170 },
])("$name", ({ entries, minimumCount, maximumLength }) => {
  const ids = entries.map(({ id }) => id);
  const texts = entries.map(({ text }) => text);

  test(`there are at least ${minimumCount}`, () => {
    expect(entries.length).toBeGreaterThanOrEqual(minimumCount);
  });

  test("every ID is a kebab-case string", () => {
    ids.forEach((id) => expect(id).toMatch(ID_PATTERN));
  });

  test("IDs are unique", () => {
    expect(ids).toEqual([...new Set(ids)]);
  });

  test("texts are unique", () => {
    expect(texts).toEqual([...new Set(texts)]);
  });

  test(`every text has 1 to ${maximumLength} characters`, () => {
    expect(texts.filter((text) => text.length === 0 || text.length > maximumLength)).toEqual([]);
  });

  test("no text contains an avoided word", () => {
    expect(texts.filter((text) => AVOIDED_WORD_PATTERN.test(text))).toEqual([]);
  });

  test("no text contains a straight apostrophe or quotation mark", () => {
    expect(texts.filter((text) => /['"]/.test(text))).toEqual([]);
  });

  test("no text is enclosed in quotation marks", () => {
    expect(texts.filter((text) => /^[“‘].*[”’]$/.test(text))).toEqual([]);
  });
});
