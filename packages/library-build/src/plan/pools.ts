import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import type { Edition } from "@devotional/library";
import {
  OCCASIONS,
  type Occasion,
  ROLES,
  type Role,
  SEASONS,
  type Season,
  THEMES,
  type Theme,
} from "./tags";

export interface PoolEntry {
  editions: Edition[];
  occasions: Occasion[];
  /** File and line, for error messages. */
  origin: string;
  reference: string;
  roles: Role[];
  /** Empty for an ordinary day's text. */
  seasons: Season[];
  /** The main theme comes first. */
  themes: Theme[];
}

const POOLS_DIRECTORY = join(import.meta.dirname, "../../pools");
const EDITIONS: Edition[] = ["starter", "full"];
const KNOWN_TAGS = new Set<string>([
  ...ROLES,
  ...THEMES,
  ...OCCASIONS,
  ...SEASONS,
  ...EDITIONS,
]);
const COMMENT = /(^|\s)#(\s.*)?$/;
const HEADING = /^\[(.*)\]$/;
const SPACES = /\s+/;

const among = <Tag extends string>(tags: string[], kind: readonly Tag[]) =>
  [...new Set(tags)].flatMap((tag) => kind.filter((known) => known === tag));

/** Naming none of a kind of tag allows all of them. */
function amongOrAll<Tag extends string>(tags: string[], kind: readonly Tag[]) {
  const named = among(tags, kind);
  return named.length > 0 ? named : [...kind];
}

function entryOf(line: {
  origin: string;
  reference: string;
  tags: string[];
}): PoolEntry {
  const { origin, reference, tags } = line;
  const unknown = tags.find((tag) => !KNOWN_TAGS.has(tag));
  if (unknown !== undefined) {
    throw new Error(`${origin}: unknown tag "${unknown}".`);
  }
  const roles = among(tags, ROLES);
  if (roles.length === 0) {
    throw new Error(`${origin}: needs a role (${ROLES.join(", ")}).`);
  }
  const themes = among(tags, THEMES);
  if (themes.length === 0) {
    throw new Error(`${origin}: needs at least one theme.`);
  }
  return {
    origin,
    reference,
    roles,
    themes,
    seasons: among(tags, SEASONS),
    occasions: amongOrAll(tags, OCCASIONS),
    editions: amongOrAll(tags, EDITIONS),
  };
}

/** A line is `reference tag tag…`; a `[tag tag]` heading tags the lines below it. */
export function parsePool(file: { name: string; text: string }): PoolEntry[] {
  const entries: PoolEntry[] = [];
  let headingTags: string[] = [];
  for (const [index, raw] of file.text.split("\n").entries()) {
    const line = raw.trim().replace(COMMENT, "").trim();
    const heading = HEADING.exec(line)?.[1];
    const [reference, ...tags] = line.split(SPACES);
    if (heading !== undefined) {
      headingTags = heading.trim().split(SPACES);
    } else if (reference) {
      const origin = `${file.name}:${index + 1}`;
      entries.push(
        entryOf({ origin, reference, tags: [...tags, ...headingTags] })
      );
    }
  }
  return entries;
}

export function readPools(): PoolEntry[] {
  return readdirSync(POOLS_DIRECTORY, { recursive: true, encoding: "utf8" })
    .filter((name) => name.endsWith(".txt"))
    .map((name) => name.replaceAll("\\", "/"))
    .sort()
    .flatMap((name) =>
      parsePool({
        name,
        text: readFileSync(join(POOLS_DIRECTORY, name), "utf8"),
      })
    );
}
