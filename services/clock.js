// Hermes' Date keeps the launch offset after the zone changes; a new formatter does not.
export const deviceClock = {
  getNow: () => Date.now(),
  getRegionalSettings() {
    const { locale, timeZone } = new Intl.DateTimeFormat().resolvedOptions();
    return { locale, timeZone };
  },
};
