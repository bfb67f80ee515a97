// SVG path data. Shapes of one colour share a path, since each node is a native view.

export const circle = (x: number, y: number, r: number) =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

/** The offset of a point `distance` away, `degrees` clockwise from straight up. */
export function polar(degrees: number, distance: number): [number, number] {
  const angle = (degrees * Math.PI) / 180;
  return [distance * Math.sin(angle), -distance * Math.cos(angle)];
}

export const repeat = (count: number, shape: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => shape(index)).join("");

/** Rays 20° apart about the origin, long and short in turn, centred on straight up. */
export const rays = (count: number, radius: number) =>
  repeat(count, (ray) => {
    const degrees = (ray - Math.floor(count / 2)) * 20;
    const reach = radius * (ray % 2 ? 1.19 : 1.38);
    return `M${polar(degrees, radius)}L${polar(degrees, reach)}`;
  });

/** The upper half of a circle about the origin. */
export const dome = (r: number) => `M${-r} 0a${r} ${r} 0 0 1 ${2 * r} 0z`;

export const crescent = (y: number) =>
  `M-3 ${y - 19}a19 19 0 1 0 21.5 23.5a16.5 16.5 0 0 1-21.5-23.5z`;
