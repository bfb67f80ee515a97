import { previewOf } from "./day-plan";

describe("a devotion's preview", () => {
  it.each([
    ["2027-04-08", "2027-04-09", "Feast of Jalál"],
    ["2027-05-23", "2027-05-24", "Declaration of the Báb"],
  ])("from the Evening of %s to the Morning of %s is %s", (eve, day, name) => {
    const subjects = [eve, day].flatMap((date) => [
      previewOf(date, "morning").subject,
      previewOf(date, "evening").subject,
    ]);

    expect(subjects.map((subject) => subject === name)).toEqual([
      false,
      true,
      true,
      false,
    ]);
  });
});
