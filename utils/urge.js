/** Replaces the event with the same ID, or appends it. A further round loses no progress. */
export function upsertUrgeEvent(urgeEvents, urgeEvent) {
  const existing = urgeEvents.find(({ id }) => id === urgeEvent.id);
  const stepsCompleted = Math.max(existing?.stepsCompleted ?? 0, urgeEvent.stepsCompleted);
  const passed = urgeEvent.passed ?? existing?.passed ?? null;
  return [
    ...urgeEvents.filter((other) => other !== existing),
    { ...urgeEvent, stepsCompleted, passed },
  ];
}

export function sortDistractions(distractionItems) {
  return [...distractionItems].sort((first, second) => first.order - second.order);
}

export function appendDistraction(distractionItems, { id, text }) {
  const order = Math.max(-1, ...distractionItems.map((item) => item.order)) + 1;
  return [...distractionItems, { id, text, order }];
}
