export const toRadians = (degrees: number) => (degrees * Math.PI) / 180;

export const toDegrees = (radians: number) => (radians * 180) / Math.PI;

/** The same direction, from 0 up to but never 360. */
export const toBearing = (degrees: number) => ((degrees % 360) + 360) % 360;

/** The short way round from one direction to another; clockwise is positive. */
export const turnBetween = ({ from, to }: { from: number; to: number }) =>
  180 - toBearing(180 - (to - from));

/** A bearing for display: 359.7 reads 0, not 360. */
export const wholeBearing = (degrees: number) => toBearing(Math.round(degrees));
