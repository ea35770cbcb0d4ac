import * as fc from "fast-check";
import Papa from "papaparse";
import { serializeCheckInsCsv } from "../../storage/checkInCsv";
import { createTextArbitrary, PROPERTY_OPTIONS } from "../../test/arbitraries";
import { buildCheckIn } from "../../test/builders";

const HEADER = "\ufeffdate,mood,urge,tags,gratitude,updatedAt";

function exportAndParse(overrides) {
  const text = serializeCheckInsCsv([buildCheckIn("2026-05-20", overrides)]);
  return Papa.parse(text, { header: true, delimiter: ",", newline: "\r\n" }).data;
}

test("an empty journal is a byte order mark and the header", () => {
  expect(serializeCheckInsCsv([])).toBe(HEADER);
});

test("records are oldest first and separated by CRLF", () => {
  const text = serializeCheckInsCsv([
    buildCheckIn("2026-05-20", { mood: 5, urge: 0, gratitude: "Sunshine" }),
    buildCheckIn("2026-05-19", { mood: 2, urge: 9, tags: ["Stress", "After work"] }),
  ]);
  expect(text.split("\r\n")).toEqual([
    HEADER,
    "2026-05-19,2,9,Stress; After work,,2026-05-19T08:00:00.000Z",
    "2026-05-20,5,0,,Sunshine,2026-05-20T08:00:00.000Z",
  ]);
});

test("a note with a comma, quotes, a line break and é is one quoted field", () => {
  const checkIn = buildCheckIn("2026-05-20", { gratitude: 'tea, "friends"\ncafé' });
  expect(serializeCheckInsCsv([checkIn])).toBe(
    `${HEADER}\r\n2026-05-20,3,2,,"tea, ""friends""\ncafé",2026-05-20T08:00:00.000Z`,
  );
});

describe.each(["=", "+", "-", "@", "\t", "\r"])("a leading %j gets an apostrophe", (prefix) => {
  test.each(["1+1", "1+1\nsecond line"])("before the note %j", (text) => {
    const gratitude = prefix + text;
    expect(exportAndParse({ gratitude })).toMatchObject([{ gratitude: `'${gratitude}` }]);
  });

  test("in the tags", () => {
    expect(exportAndParse({ tags: [`${prefix}1`] })).toMatchObject([{ tags: `'${prefix}1` }]);
  });
});

test("any note that begins with a letter is one record with the same text", () => {
  const property = fc.property(createTextArbitrary(499), (text) => {
    const gratitude = `A${text}`;
    expect(exportAndParse({ gratitude })).toMatchObject([{ gratitude }]);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
