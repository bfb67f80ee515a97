import { toRadians } from "@devotional/qiblih";

// SVG paths about the origin, for the dial and the drawings. Angles run clockwise from the top.

export const polar = (radius: number, degrees: number) => ({
  x: radius * Math.sin(toRadians(degrees)),
  y: -radius * Math.cos(toRadians(degrees)),
});

function point(radius: number, degrees: number) {
  const { x, y } = polar(radius, degrees);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

export const evenAngles = (count: number) =>
  Array.from({ length: count }, (_, step) => (step * 360) / count);

export const spokes = ({
  angles,
  from,
  to,
}: {
  angles: number[];
  from: number;
  to: number;
}) =>
  angles.map((angle) => `M${point(from, angle)}L${point(to, angle)}`).join("");

/** From the top, round by up to half a turn either way. */
export const arc = (radius: number, degrees: number) =>
  `M${point(radius, 0)}A${radius} ${radius} 0 0 ${degrees < 0 ? 0 : 1} ${point(radius, degrees)}`;

/** The nine-pointed star that marks the Qiblih. */
export const star = (radius: number) =>
  `M${evenAngles(18)
    .map((angle, corner) =>
      point(corner % 2 === 0 ? radius : radius * 0.62, angle)
    )
    .join("L")}Z`;

/** The sun and the moon, each filled and stroked, to fit a disc of radius 14. */
export const SKY_MARKS = {
  sun: {
    accent: "dawn",
    path: `${arc(3.3, 180)}A3.3 3.3 0 0 1 0 -3.3Z${spokes({ angles: evenAngles(8), from: 6.5, to: 9 })}`,
  },
  moon: {
    accent: "dusk",
    path: "M0 -6.5A4.6 4.6 0 0 0 6.5 0A6.5 6.5 0 1 1 0 -6.5Z",
  },
} as const;

/** Nine pointed petals round the centre. */
export const petals = ({
  radius,
  offset,
}: {
  radius: number;
  offset: number;
}) =>
  evenAngles(9)
    .map((step) => {
      const angle = step + offset;
      const side = (spread: number) => point(radius * 0.68, angle + spread);
      return `M0 0Q${side(-36)} ${point(radius, angle)}Q${side(36)} 0 0`;
    })
    .join("");
