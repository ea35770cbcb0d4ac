// These functions run inside the page, so each is self-contained.

/** Lists the text that extends past the window or past an ancestor that cannot scroll to it. */
export function findClippedText() {
  // A font's glyph box is slightly taller than its line.
  const tolerance = { x: 1.5, y: 12 };

  function isClipped(textNode) {
    const range = document.createRange();
    range.selectNodeContents(textNode);
    const text = range.getBoundingClientRect();
    if (text.width === 0) return false;
    // A space at a line's end hangs outside its element without being visible.
    const right = Math.min(
      text.right,
      textNode.parentElement.closest("[dir=auto]").getBoundingClientRect().right,
    );

    let isInScrollView = false;
    for (let element = textNode.parentElement; element; element = element.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(element);
      if (overflowX === "visible") continue;
      isInScrollView ||= overflowY === "auto";
      const box = element.getBoundingClientRect();
      const exceedsX = text.left < box.left - tolerance.x || right > box.right + tolerance.x;
      const exceedsY = text.top < box.top - tolerance.y || text.bottom > box.bottom + tolerance.y;
      if (exceedsX || (exceedsY && !isInScrollView)) return true;
    }
    return false;
  }

  return [...document.querySelectorAll("[dir=auto]:not(textarea), [dir=auto] span")]
    .flatMap((element) => [...element.childNodes])
    .filter((node) => node.nodeType === Node.TEXT_NODE && isClipped(node))
    .map((node) => node.textContent);
}

/** Lists the controls below 44 points. A row of seven days may have narrower cells. */
export function findSmallTargets() {
  const minimumSize = 43.5;
  return [...document.querySelectorAll("[role=button], [role=tab], [role=radio], [role=checkbox]")]
    .filter((element) => element.ariaLabel !== "Dev menu")
    .filter((element) => {
      const { width, height } = element.getBoundingClientRect();
      const isDayCell = element.parentElement.childElementCount === 7;
      return width > 0 && (height < minimumSize || (width < minimumSize && !isDayCell));
    })
    .map((element) => element.ariaLabel ?? element.textContent);
}
