import fs from "node:fs";
import path from "node:path";

import quotes from "../../assets/content/quotes.json";

// Captures the ID and Author cells of a row in the credits table.
const CREDIT_ROW_PATTERN = /^\| `([a-z-]+)` +\| (.+?) +\|/gm;

test("docs/content.md credits exactly the quotes that have an author", () => {
  const markdown = fs.readFileSync(path.join(__dirname, "../../docs/content.md"), "utf8");
  const credits = [...markdown.matchAll(CREDIT_ROW_PATTERN)].map(([, id, author]) => [id, author]);
  const expected = quotes.filter(({ author }) => author).map(({ id, author }) => [id, author]);

  expect(new Map(credits)).toEqual(new Map(expected));
});
