import { type Angle, readAngle, tidyAngles } from "./angle";

export type ParsedCoordinates =
  | { ok: true; lat: number; lon: number }
  | { ok: false; message: string };

const MAX_LENGTH = 100;
const EXAMPLE = "51.5, -0.12";
const SEPARATOR = /^(?: ?[,;/] ?| )/;
const LETTER = /[nsew]/;
const BARE_COMMA = /^[+-]?\d+,\d+$/;

const refuse = (message: string): ParsedCoordinates => ({ ok: false, message });

/** Every way of cutting the text into two coordinates. */
function readPairs(text: string): [Angle, Angle][] {
  const pairs = new Map<string, [Angle, Angle]>();
  for (let cut = 1; cut < text.length; cut += 1) {
    const rest = text.slice(cut);
    const gap = SEPARATOR.exec(rest)?.[0] ?? "";
    if (gap || LETTER.test(text.slice(cut - 1, cut + 1))) {
      const first = readAngle(text.slice(0, cut).trim());
      const second = readAngle(rest.slice(gap.length));
      if (first && second) {
        pairs.set(JSON.stringify([first, second]), [first, second]);
      }
    }
  }
  return [...pairs.values()];
}

const isLatitude = ({ hemisphere }: Angle) =>
  hemisphere === "n" || hemisphere === "s";
const isLongitude = ({ hemisphere }: Angle) =>
  hemisphere === "e" || hemisphere === "w";

function toDegrees(angle: Angle): number {
  const size = angle.degrees + angle.minutes / 60 + angle.seconds / 3600;
  const isNegative =
    angle.sign === "-" || angle.hemisphere === "s" || angle.hemisphere === "w";
  return isNegative && size > 0 ? -size : size;
}

function check(pair: [Angle, Angle]): ParsedCoordinates {
  if (pair.some(({ sign, hemisphere }) => sign && hemisphere)) {
    return refuse("Use either a sign or a letter (N, S, E, W), not both.");
  }
  if (pair.some(({ minutes, seconds }) => minutes >= 60 || seconds >= 60)) {
    return refuse("Minutes and seconds must be less than 60.");
  }
  if (pair.every(isLatitude)) {
    return refuse("Both are latitudes. The longitude takes E or W.");
  }
  if (pair.every(isLongitude)) {
    return refuse("Both are longitudes. The latitude takes N or S.");
  }
  const [first, second] = pair;
  const isReversed = isLongitude(first) || isLatitude(second);
  const lat = toDegrees(isReversed ? second : first);
  const lon = toDegrees(isReversed ? first : second);
  if (Math.abs(lat) > 90) {
    return refuse(
      "Latitude must be between −90 and 90. It comes first, then longitude."
    );
  }
  if (Math.abs(lon) > 180) {
    return refuse("Longitude must be between −180 and 180.");
  }
  return { ok: true, lat, lon };
}

/** Reads a latitude and a longitude from one field, and never guesses between two readings. */
export function parseCoordinates(typed: string): ParsedCoordinates {
  if (typed.length > MAX_LENGTH) {
    return refuse(`That is too long for coordinates such as ${EXAMPLE}.`);
  }
  const text = tidyAngles(typed);
  if (text === "") {
    return refuse(`Enter a latitude and a longitude, such as ${EXAMPLE}.`);
  }
  if (BARE_COMMA.test(text)) {
    return refuse(
      `“${text}” could be one number or two. Enter both with a space between them, such as ${EXAMPLE}.`
    );
  }
  if (readAngle(text)) {
    return refuse(
      `That is only one coordinate. Enter a latitude and a longitude, such as ${EXAMPLE}.`
    );
  }
  const [pair, rival] = readPairs(text);
  if (!pair) {
    return refuse(
      `That does not read as two coordinates. Try ${EXAMPLE} or 51°30′N 0°7′W.`
    );
  }
  return rival
    ? refuse(
        "That can be read in more than one way. Put a semicolon between latitude and longitude."
      )
    : check(pair);
}
