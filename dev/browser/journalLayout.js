/**
 * On a phone, a covered screen keeps its layout. The router's browser stack sets `display: none`
 * on it, so FlashList would measure a height of 0 for each row and mount the whole journal.
 */
export function preserveCoveredJournalLayout() {
  const style = document.createElement("style");
  style.textContent = `
    [aria-hidden="true"][style*="display: none"]:has([data-testid="journal-list"]) {
      display: flex !important;
      visibility: hidden;
    }
  `;
  document.head.append(style);
}
