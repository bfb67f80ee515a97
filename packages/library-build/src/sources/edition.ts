import type { Edition } from "@devotional/library";
import { findSourcesDir } from "./source-files";

/** The full edition whenever its sources are present, unless LIBRARY_EDITION says otherwise. */
export function availableEdition(env = process.env): Edition {
  const asked = env.LIBRARY_EDITION;
  if (asked === "starter" || asked === "full") {
    return asked;
  }
  if (asked) {
    throw new Error(
      `LIBRARY_EDITION must be "starter" or "full", not "${asked}".`
    );
  }
  return findSourcesDir(env) ? "full" : "starter";
}
