import type { Page } from "@playwright/test";

export interface Box {
  bottom: number;
  left: number;
  right: number;
  top: number;
}

/** A word or an icon, as it is drawn. */
export interface Mark {
  /** One a line, so a word with two is broken. */
  boxes: Box[];
  /** What it must stay inside: each box that is painted or that clips, up to the screen. */
  frames: Box[];
  name: string;
  /** Marks in one scrolling area move together, and only they can collide. */
  scroller: number;
}

/** Runs in the page, so it holds all that it needs. */
function readMarks(): Mark[] {
  const root =
    [...document.querySelectorAll("[aria-modal=true]")].at(-1) ?? document.body;
  const scrollers: (Element | null)[] = [];
  const isSeen = (element: Element) =>
    element.checkVisibility({
      opacityProperty: true,
      visibilityProperty: true,
    });
  const lineage = (element: Element | null): Element[] =>
    element ? [element, ...lineage(element.parentElement)] : [];
  const scrolls = (element: Element) =>
    /auto|scroll/.test(getComputedStyle(element).overflowY);
  const isFrame = (element: Element) => {
    const style = getComputedStyle(element);
    // A card that opens the whole text may show only its first lines.
    const isPreview =
      Number(style.webkitLineClamp) > 2 && element.closest("button");
    return (
      !(isPreview || style.display === "inline") &&
      (style.overflowX !== "visible" ||
        style.backgroundColor !== "rgba(0, 0, 0, 0)" ||
        element.matches("button, [role=tab], [role=radio]"))
    );
  };

  function surroundings(element: Element) {
    const line = lineage(element);
    const scroller = line.find(scrolls) ?? null;
    const inside = scroller ? line.slice(0, line.indexOf(scroller)) : line;
    const frames: Box[] = inside
      .filter(isFrame)
      .map((frame) => frame.getBoundingClientRect().toJSON());
    const top = scroller
      ? scroller.getBoundingClientRect().top - scroller.scrollTop
      : 0;
    const bottom = top + (scroller?.scrollHeight ?? innerHeight);
    frames.push({ left: 0, right: innerWidth, top, bottom });
    if (!scrollers.includes(scroller)) {
      scrollers.push(scroller);
    }
    return { frames, scroller: scrollers.indexOf(scroller) };
  }

  function wordsOf(node: Node): Mark[] {
    const parent = node.parentElement;
    if (!(parent && isSeen(parent)) || parent.closest("svg, textarea")) {
      return [];
    }
    const around = surroundings(parent);
    const size =
      Number.parseFloat(getComputedStyle(parent).fontSize) *
      parent.currentCSSZoom;
    const preview = lineage(parent).find(
      (element) => Number(getComputedStyle(element).webkitLineClamp) > 2
    );
    const end = preview?.closest("button")
      ? preview.getBoundingClientRect().bottom
      : Number.POSITIVE_INFINITY;
    return [...(node.textContent ?? "").matchAll(/[^\s/—–-]+/g)]
      .map(({ 0: name, index }) => {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + name.length);
        // A face's own line box is taller than its letters.
        const boxes = [...range.getClientRects()].map((rect) => {
          const middle = rect.top + rect.height / 2;
          return {
            left: rect.left,
            right: rect.right,
            top: middle - size * 0.4,
            bottom: middle + size * 0.4,
          };
        });
        return { name, boxes, ...around };
      })
      .filter(({ boxes }) => boxes.every((box) => box.top < end));
  }

  const marks: Mark[] = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    marks.push(...wordsOf(walker.currentNode));
  }
  for (const element of root.querySelectorAll(
    "svg.lucide, select, input[type=time]"
  )) {
    if (element.parentElement && isSeen(element)) {
      marks.push({
        name: element.getAttribute("aria-label") ?? "an icon",
        boxes: [element.getBoundingClientRect().toJSON()],
        ...surroundings(element.parentElement),
      });
    }
  }
  return marks;
}

export const measureMarks = (page: Page) => page.evaluate(readMarks);

export const measureControls = (page: Page) =>
  page
    .locator(
      "button, a, input, select, textarea, [role=button], [role=link], [role=tab], [role=radio], [role=switch]"
    )
    .filter({ visible: true })
    .evaluateAll((controls) =>
      controls.map((control) => {
        const { width, height } = control.getBoundingClientRect();
        const name = control.getAttribute("aria-label") ?? control.textContent;
        return { name, width, height };
      })
    );
