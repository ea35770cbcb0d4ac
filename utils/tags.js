import { collapseSpaces, normalizeText } from "./text";

/** The element of `labels` that is the same tag as `label`, or undefined. */
export function findLabel(labels, label) {
  const normalizedLabel = normalizeText(label);
  return labels.find((other) => normalizeText(other) === normalizedLabel);
}

/** Keeps the first spelling of each tag. */
export function deduplicateLabels(labels) {
  return labels.filter((label, index) => findLabel(labels.slice(0, index), label) === undefined);
}

export function removeLabel(labels, label) {
  return labels.filter((other) => normalizeText(other) !== normalizeText(label));
}

/** Returns `triggerTags` itself when it already has the tag. */
export function addCustomTag(triggerTags, { id, label }) {
  const labels = triggerTags.map((tag) => tag.label);
  if (findLabel(labels, label)) return triggerTags;
  return [...triggerTags, { id, label: collapseSpaces(label), builtIn: false }];
}
