import { foldedWords, nameToken } from "@devotional/library";
import type { Place } from "./gazetteer";

/** Other names that people type, by country and GeoNames' name. */
const CITY_ALIASES: Record<string, string[]> = {
  "AT Vienna": ["Wien"],
  "BE Antwerpen": ["Antwerp"],
  "BE Brussels": ["Bruxelles", "Brussel"],
  "BE Gent": ["Ghent"],
  "CA Québec": ["Quebec City"],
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
  "MX Mexico City": ["Ciudad de México", "CDMX", "México DF"],
  "NL The Hague": ["Den Haag"],
  "PA Panamá": ["Panama City"],
  "PL Warsaw": ["Warszawa"],
  "PT Lisbon": ["Lisboa"],
  "RU Moscow": ["Moskva"],
  "SE Göteborg": ["Gothenburg"],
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
  BR: "Brasil",
  CD: "DRC Democratic Republic of the",
  CI: "Ivory Coast",
  CZ: "Czech Republic",
  DE: "Deutschland",
  ES: "España",
  GB: "UK Great Britain",
  NL: "Holland",
  PG: "PNG",
  TR: "Turkey",
  US: "USA of America",
};

/** Postal abbreviations, where GeoNames' own code for a region is a number. */
const REGION_ABBREVIATIONS: Record<string, string> = {
  "AU Australian Capital Territory": "ACT",
  "AU New South Wales": "NSW",
  "AU Northern Territory": "NT",
  "AU Queensland": "QLD",
  "AU South Australia": "SA",
  "AU Western Australia": "WA",
  "BR Amapá": "AP",
  "BR Federal District": "DF",
  "BR Mato Grosso": "MT",
  "BR Mato Grosso do Sul": "MS",
  "BR Minas Gerais": "MG",
  "BR Paraíba": "PB",
  "BR Paraná": "PR",
  "BR Rio de Janeiro": "RJ",
  "BR Rio Grande do Norte": "RN",
  "BR Rio Grande do Sul": "RS",
  "BR Roraima": "RR",
  "BR Santa Catarina": "SC",
  "BR São Paulo": "SP",
  "CA Alberta": "AB",
  "CA British Columbia": "BC",
  "CA Manitoba": "MB",
  "CA New Brunswick": "NB",
  "CA Newfoundland and Labrador": "NL",
  "CA Northwest Territories": "NT NWT",
  "CA Nova Scotia": "NS",
  "CA Nunavut": "NU",
  "CA Ontario": "ON",
  "CA Prince Edward Island": "PE PEI",
  "CA Quebec": "QC",
  "CA Saskatchewan": "SK",
  "CA Yukon": "YT",
};

const SAME_WORDS = [
  ["saint", "st", "sankt"],
  ["sainte", "ste"],
  ["mount", "mt"],
  ["fort", "ft"],
];
const OTHER_FORMS = new Map(
  SAME_WORDS.flatMap((same) =>
    same.map((word) => [word, same.filter((other) => other !== word)])
  )
);
const UMLAUT = /([äöü])/gi;
const POSSESSIVE = /['’]s\b/g;
const LETTERS = /^[A-Z]+$/;

/** A name's folded words, in each form that it is typed: St or Saint, ü or ue, John’s or Johns. */
function formsOf(name: string): string[][] {
  const spellings = new Set([
    name,
    name.replace(UMLAUT, "$1e").replace(POSSESSIVE, "s"),
  ]);
  const forms = [...spellings].map(foldedWords);
  for (const words of [...forms]) {
    for (const [index, word] of words.entries()) {
      for (const other of OTHER_FORMS.get(word) ?? []) {
        forms.push(words.with(index, other));
      }
    }
  }
  return forms;
}

/** What the search index holds of a place's names; see CITIES_SCHEMA. */
export const nameWords = ({ country, name }: Place): string =>
  [name, ...(CITY_ALIASES[`${country} ${name}`] ?? [])]
    .flatMap(formsOf)
    .flatMap((words) => [nameToken(words), ...(words.length > 1 ? words : [])])
    .join(" ");

/** What the search index holds of a place's region and country. */
export function areaWords(place: Place, countryName: string): string {
  const { country, region = "", regionCode = "" } = place;
  const names = [
    region,
    LETTERS.test(regionCode) ? regionCode : "",
    REGION_ABBREVIATIONS[`${country} ${region}`],
    countryName,
    country,
    COUNTRY_ALIASES[country],
  ];
  return [...new Set(formsOf(names.join(" ")).flat())].join(" ");
}
