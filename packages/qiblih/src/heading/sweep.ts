/** Gives the degrees between the furthest left and right so far, so that rocking adds nothing. */
export function createSweep(start: number) {
  let left = start;
  let right = start;
  return (turned: number) => {
    left = Math.min(left, turned);
    right = Math.max(right, turned);
    return right - left;
  };
}

export type Sweep = ReturnType<typeof createSweep>;
