import { foldedWords } from "@devotional/library";
import type { Place } from "./gazetteer";

/** Other names that people type, by country and GeoNames' name. */
const CITY_ALIASES: Record<string, string[]> = {
  "AT Vienna": ["Wien"],
  "BE Antwerpen": ["Antwerp"],
  "BE Brussels": ["Bruxelles", "Brussel"],
  "BE Gent": ["Ghent"],
  "CH Genève": ["Geneva"],
  "CN Beijing": ["Peking"],
  "CZ Prague": ["Praha"],
  "DE Köln": ["Cologne"],
  "DE Munich": ["München"],
  "DE Nürnberg": ["Nuremberg"],
  "DK Copenhagen": ["København"],
  "ES Sevilla": ["Seville"],
  "IL Acre": ["‘Akká", "Akko", "Acco"],
  "IN Bengaluru": ["Bangalore"],
  "IN Chennai": ["Madras"],
  "IN Kolkata": ["Calcutta"],
  "IN Mumbai": ["Bombay"],
  "IR Isfahan": ["Esfahan"],
  "IR Tehran": ["Ṭihrán", "Teheran"],
  "IT Florence": ["Firenze"],
  "IT Milan": ["Milano"],
  "IT Naples": ["Napoli"],
  "IT Rome": ["Roma"],
  "IT Turin": ["Torino"],
  "KZ Nur-Sultan": ["Astana"],
  "MM Yangon": ["Rangoon"],
  "MN Зуунмод": ["Zuunmod"],
  "MX Juárez": ["Ciudad Juárez"],
  "MX Mexico City": ["Ciudad de México"],
  "PL Warsaw": ["Warszawa"],
  "PT Lisbon": ["Lisboa"],
  "TM Ashgabat": ["‘Ishqábád"],
  "TR Edirne": ["Adrianople"],
  "TR Istanbul": ["Constantinople"],
  "UA Kyiv": ["Kiev"],
  "UA Бережани": ["Berezhany"],
  "US New York City": ["New York", "NYC"],
  "VN Ho Chi Minh City": ["Saigon"],
};

const COUNTRY_ALIASES: Record<string, string> = {
  AE: "UAE",
  CD: "DRC Democratic Republic of the",
  CI: "Ivory Coast",
  CZ: "Czech Republic",
  GB: "UK Great Britain",
  NL: "Holland",
  TR: "Turkey",
  US: "USA of America",
};

const SAME_WORDS = [
  ["saint", "st", "sankt"],
  ["sainte", "ste"],
  ["mount", "mt"],
  ["fort", "ft"],
];
const UMLAUT = /([aou])\u0308/gi;
const LONE_S = / s\b/g;
const LETTERS = /^[A-Z]+$/;

/** A name, folded, in each form that it is typed: St or Saint, ü or ue, with or without its gaps. */
function formsOf(name: string): string[] {
  const decomposed = name.normalize("NFD");
  return [...new Set([decomposed, decomposed.replace(UMLAUT, "$1e")])]
    .map(foldedWords)
    .flatMap((words) => [
      words,
      ...SAME_WORDS.filter((same) =>
        same.some((form) => words.includes(form))
      ).flatMap((same) =>
        same.map((form) =>
          words.map((word) => (same.includes(word) ? form : word))
        )
      ),
    ])
    .map((words) => words.join(" "))
    .flatMap((form) => [form, form.replace(LONE_S, "s")]);
}

/** The `names` and `terms` columns of a city; see CITIES_SCHEMA. */
export function spellingsOf(place: Place, detail: string) {
  const { country, name, region = "", regionCode = "" } = place;
  const names = new Set(
    [name, ...(CITY_ALIASES[`${country} ${name}`] ?? [])]
      .flatMap(formsOf)
      .flatMap((form) => [form, form.replaceAll(" ", "")])
  );
  const whereabouts = [
    detail,
    region,
    country,
    COUNTRY_ALIASES[country] ?? "",
    LETTERS.test(regionCode) ? regionCode : "",
  ].join(" ");
  const terms = new Set(
    [...names, ...formsOf(whereabouts)].flatMap((form) => form.split(" "))
  );
  return {
    names: `|${[...names].join("|")}|`,
    terms: ` ${[...terms].join(" ")}`,
  };
}
