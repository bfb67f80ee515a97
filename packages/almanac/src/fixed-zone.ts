const twoDigits = (value: number) => String(value).padStart(2, "0");

/** The zone, such as "+03:30", whose clocks never change from an offset. */
export function fixedZone(utcOffsetMinutes: number): string {
  const size = Math.abs(utcOffsetMinutes);
  const sign = utcOffsetMinutes < 0 ? "-" : "+";
  return `${sign}${twoDigits(Math.floor(size / 60))}:${twoDigits(size % 60)}`;
}
