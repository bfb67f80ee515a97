import { toBearing } from "./angles";

const POINTS = [
  "north",
  "north-north-east",
  "north-east",
  "east-north-east",
  "east",
  "east-south-east",
  "south-east",
  "south-south-east",
  "south",
  "south-south-west",
  "south-west",
  "west-south-west",
  "west",
  "west-north-west",
  "north-west",
  "north-north-west",
];
const POINT_WIDTH = 360 / POINTS.length;

/** The nearest of the sixteen points. */
export const compassPointOf = (bearing: number) =>
  POINTS[Math.round(toBearing(bearing) / POINT_WIDTH)] ?? "north";
