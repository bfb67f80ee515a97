import type { Page } from "@playwright/test";
import { type Box, type Mark, measureControls, measureMarks } from "./measure";

/** Boxes are laid out in fractions of a point. */
const SLACK = 1;
const TARGET = 48;
/** A word this wide may have to break on a small phone; a narrower one was squeezed. */
const LONG_WORD = 200;

const isInside = (box: Box, frame: Box) =>
  box.left >= frame.left - SLACK &&
  box.right <= frame.right + SLACK &&
  box.top >= frame.top - SLACK &&
  box.bottom <= frame.bottom + SLACK;

const cross = (a: Box, b: Box) =>
  Math.min(a.right, b.right) - Math.max(a.left, b.left) > SLACK &&
  Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > SLACK;

const isClipped = ({ boxes, frames }: Mark) =>
  boxes.some((box) => frames.some((frame) => !isInside(box, frame)));

const isBroken = ({ boxes }: Mark) =>
  boxes.some((box) => box.top > (boxes[0]?.bottom ?? 0)) &&
  boxes.reduce((width, box) => width + box.right - box.left, 0) < LONG_WORD;

const collide = (a: Mark, b: Mark) =>
  a.scroller === b.scroller &&
  a.boxes.some((box) => b.boxes.some((other) => cross(box, other)));

/** Words that are cut off, spill from their box, break in the middle or lie on something else. */
export async function textFaults(page: Page): Promise<string[]> {
  const marks = await measureMarks(page);
  const faults = marks.flatMap((mark, at) => [
    ...(isClipped(mark) ? [`${mark.name} is clipped`] : []),
    ...(isBroken(mark) ? [`${mark.name} is broken`] : []),
    ...marks
      .slice(at + 1)
      .filter((other) => collide(mark, other))
      .map((other) => `${mark.name} overlaps ${other.name}`),
  ]);
  return [...new Set(faults)];
}

export async function smallTargets(page: Page): Promise<string[]> {
  return (await measureControls(page))
    .filter(({ width, height }) => Math.round(Math.min(width, height)) < TARGET)
    .map(({ name, width, height }) => `${name} is ${width} by ${height}`);
}

/** Focus can scroll a box that the user cannot scroll back. */
export const slippedBoxes = (page: Page): Promise<string[]> =>
  page.evaluate(() =>
    [...document.querySelectorAll("div")]
      .filter(
        (box) =>
          box.scrollTop > 0 && getComputedStyle(box).overflowY === "hidden"
      )
      .map(
        (box) => `the box around ${box.textContent?.slice(0, 40)} has slipped`
      )
  );
