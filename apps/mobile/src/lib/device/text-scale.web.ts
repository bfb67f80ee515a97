const NORMAL_ROOT_SIZE = 16;

// Read once, since each reading makes the browser work out every style.
const scale =
  Number.parseFloat(getComputedStyle(document.documentElement).fontSize) /
  NORMAL_ROOT_SIZE;

export const useTextScale = (): number => scale;

/** Stands in for `maxFontSizeMultiplier`, which a browser ignores. */
export const capStyle = (largest: number) =>
  scale > largest ? { zoom: largest / scale } : null;
