export const countDays = (count: number): string =>
  `${count} ${count === 1 ? "day" : "days"}`;
