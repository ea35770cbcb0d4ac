const formatterCache = new Map();

// Constructing an Intl formatter is slow on Hermes, so each one is built once.
function getCachedFormatter(constructorName, locale, options) {
  const cacheKey = JSON.stringify([constructorName, locale, options]);
  if (!formatterCache.has(cacheKey)) {
    formatterCache.set(cacheKey, new Intl[constructorName](locale, options));
  }
  return formatterCache.get(cacheKey);
}

export function getDateTimeFormat(locale, options) {
  return getCachedFormatter("DateTimeFormat", locale, options);
}

export function getNumberFormat(locale, options) {
  return getCachedFormatter("NumberFormat", locale, options);
}

/** Returns the ISO 3166 region of a BCP 47 `locale`, or null. A "-rg-" override wins. */
export function getRegion(locale) {
  const match = locale.match(/-rg-([a-z]{2})/) ?? locale.match(/-([A-Z]{2})(?:-|$)/);
  return match ? match[1].toUpperCase() : null;
}
