/**
 * Measures the open sheet, or else the whole page, and describes each fault that it finds.
 * Playwright runs it inside the page, so it can use nothing from outside itself.
 */
export function findScreenFaults(): string[] {
  const SMALLEST_TARGET = 44;
  const TOLERANCE = 1.5;
  const UNFINISHED_TEXT =
    /\bNaN|\bundefined\b|\bnull\b|Infinity|Invalid Date|\[object|\{\{|<\/?\w+>|(?<![@\w.-])[a-z]{3,}[.:][a-z][\w.]{2,}(?![\w.-]*@)/;
  const HYPHEN_AS_MINUS = /(^|\s)-\d/;

  const root = document.querySelector("[role=dialog]") ?? document.body;
  const faults = new Set<string>();
  const coveredTabs = [...document.querySelectorAll("[aria-hidden=true] [role=main]")];
  const isShown = (element: Element) =>
    element.checkVisibility({ opacityProperty: true }) &&
    !coveredTabs.some((tab) => tab.contains(element));
  const shown = (selector: string) => [...root.querySelectorAll(selector)].filter(isShown);

  function linesOf(text: Text, start = 0, end = text.length) {
    const range = new Range();
    range.setStart(text, start);
    range.setEnd(text, end);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  }

  function wordsOf(text: Text) {
    return [...text.data.matchAll(/[^\s/–-]+/g)].map(({ 0: word, index }) => ({
      word,
      lines: linesOf(text, index, index + word.length),
    }));
  }

  function scrolls(element: Element) {
    return /auto|scroll/.test(getComputedStyle(element).overflow);
  }

  /** The boxes that a text must stay within: up to the first one that scrolls sideways. */
  function framesOf(element: Element | null): Element[] {
    if (!element) return [];
    const { display, overflowX } = getComputedStyle(element);
    if (/auto|scroll/.test(overflowX)) return [];
    const outer = framesOf(element.parentElement);
    return display === "inline" || display === "contents" ? outer : [element, ...outer];
  }

  function leaves(line: DOMRect, frame: Element) {
    const { overflow, overflowY, borderLeftWidth, backgroundColor } = getComputedStyle(frame);
    const isDrawn = borderLeftWidth !== "0px" || backgroundColor !== "rgba(0, 0, 0, 0)";
    if (!isDrawn && overflow === "visible") return false;
    const box = frame.getBoundingClientRect();
    if (line.left < box.left - TOLERANCE || line.right > box.right + TOLERANCE) return true;
    const leading = line.height / 4;
    const isCut = line.top + leading < box.top || line.bottom - leading > box.bottom;
    return isCut && overflowY === "hidden" && !frame.querySelector("[data-scrolls]");
  }

  function overlap(first: DOMRect, second: DOMRect) {
    const across = Math.min(first.right, second.right) - Math.max(first.left, second.left);
    const down = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
    return across > TOLERANCE && down > Math.min(first.height, second.height) / 2;
  }

  function checkWording(text: string) {
    if (UNFINISHED_TEXT.test(text)) faults.add(`unfinished text: ${text}`);
    if (HYPHEN_AS_MINUS.test(text)) faults.add(`hyphen for a minus: ${text}`);
  }

  const elements = shown("*");
  for (const pane of elements.filter(scrolls)) pane.setAttribute("data-scrolls", "");

  const placed: { text: Text; pane: Element | null; line: DOMRect }[] = [];
  for (const element of elements) {
    for (const text of [...element.childNodes].filter((node) => node instanceof Text)) {
      const frames = framesOf(element);
      const pane = element.closest("[data-scrolls]");
      checkWording(text.data);
      // A browser lets this pass, but a phone does not.
      if (getComputedStyle(element).display === "flex") {
        faults.add(`text outside a Text: ${element.textContent}`);
      }
      for (const { word, lines } of wordsOf(text)) {
        const [line] = lines;
        if (!line) continue;
        if (lines.length > 1 && !word.includes("@")) faults.add(`"${word}" breaks: ${text.data}`);
        if (frames.some((frame) => leaves(line, frame))) faults.add(`clipped: ${text.data}`);
        const under = placed.find((other) => other.pane === pane && overlap(other.line, line));
        if (under && under.text !== text) faults.add(`overlap: ${text.data} | ${under.text.data}`);
        placed.push({ text, pane, line });
      }
    }
  }

  for (const element of shown("[aria-label]")) checkWording(element.ariaLabel);

  for (const control of shown("button, a, input, textarea, [role=button]")) {
    const name = control.ariaLabel ?? control.textContent;
    const box = control.getBoundingClientRect();
    if (name === "Developer panel") continue;
    if (Math.round(Math.min(box.width, box.height)) < SMALLEST_TARGET) {
      faults.add(`small target: ${name}`);
    }
    const cutters = framesOf(control.parentElement).filter(
      (frame) => getComputedStyle(frame).overflow !== "visible",
    );
    if (cutters.some((frame) => leaves(box, frame))) {
      faults.add(`clipped control: ${name}`);
    }
  }
  return [...faults];
}
