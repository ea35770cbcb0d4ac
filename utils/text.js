export function countCodePoints(text) {
  return Array.from(text).length;
}

export function isWithinLength(text, maxLength) {
  // Code units are an upper bound for code points, so most stored text needs no count.
  return text.length <= maxLength || countCodePoints(text) <= maxLength;
}

/** Returns the message for text above `maxLength` code points, or null. */
export function getLengthError(text, maxLength) {
  const excessCount = countCodePoints(text.trim()) - maxLength;
  if (excessCount <= 0) return null;
  return `That’s ${excessCount} ${pluralizeNoun(excessCount, "character")} too long.`;
}

export function collapseSpaces(text) {
  return text.trim().replace(/\s+/g, " ");
}

/** The form in which tags are compared and text is searched. */
export function normalizeText(text) {
  return collapseSpaces(text.normalize("NFKC")).toLowerCase();
}

export function pluralizeNoun(count, noun) {
  return count === 1 ? noun : `${noun}s`;
}
