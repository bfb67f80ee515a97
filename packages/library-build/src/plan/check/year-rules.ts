import { parseReference, referencedSectionId } from "@devotional/library";
import type { RequiredText } from "../required";
import { FAST_MEDITATIONS, MAX_TALKS } from "../rules";
import type { Selection } from "../selections";
import type { ShownDay } from "./shown-days";

const textsOf = (days: ShownDay[]) =>
  days.flatMap(({ pieces }) => [...pieces.values()]);

/** Orders the portions of one section: by paragraph, then by sentence. */
function startOf({ piece }: Selection): number {
  const reference = parseReference(piece.reference);
  const paragraph = Number(piece.paragraphs[0]?.id.split(".").at(-1));
  const sentence = reference.kind === "sentences" ? reference.range.first : 1;
  return paragraph * 1000 + sentence;
}

function faultsOfFast(days: ShownDay[]): string[] {
  const portions = textsOf(
    days.filter(({ seasons }) => seasons.includes("fast"))
  ).filter(({ roles }) => !roles.includes("prayer"));
  return FAST_MEDITATIONS.flatMap((number) =>
    portions
      .filter(
        ({ reference }) =>
          referencedSectionId(reference) === `prayers-meditations.${number}`
      )
      .flatMap((portion, index, all) => {
        const before = all[index - 1];
        return before && startOf(before) >= startOf(portion)
          ? `the Fast gives ${portion.reference} after ${before.reference}`
          : [];
      })
  );
}

function faultsOfYear(days: ShownDay[], required: RequiredText[]): string[] {
  const texts = textsOf(days);
  const showings = new Map<Selection, number>();
  for (const text of texts) {
    showings.set(text, (showings.get(text) ?? 0) + 1);
  }
  const missing = required.flatMap(({ holders, label, times }) => {
    const shown = [...holders].reduce(
      (sum, text) => sum + (showings.get(text) ?? 0),
      0
    );
    return shown < times ? `${label} comes ${shown} times, not ${times}` : [];
  });
  const talks = texts.filter(({ piece }) => piece.isTalk).length;
  return [
    ...missing,
    ...(talks > MAX_TALKS ? [`recorded talks fill ${talks} slots`] : []),
    ...faultsOfFast(days),
  ];
}

/** The faults that only a whole year shows, each under the first year that has it. */
export function faultsOfYears(
  years: ShownDay[][],
  required: RequiredText[]
): string[] {
  const faults = new Map<string, string>();
  for (const days of years.toReversed()) {
    for (const fault of faultsOfYear(days, required)) {
      faults.set(fault, `the year from ${days[0]?.date}: ${fault}`);
    }
  }
  return [...faults.values()];
}
