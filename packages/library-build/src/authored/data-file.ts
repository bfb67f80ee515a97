import { readFileSync } from "node:fs";
import { join } from "node:path";
import { z } from "zod";

export const DATA_DIRECTORY = join(import.meta.dirname, "../../data");

export const prose = z.string().trim().min(1);

/** A paragraph in the app's own words, with the references that bear it out. */
export const sourcedParagraph = z.strictObject({
  text: prose,
  sources: z.array(prose),
});

export type SourcedParagraph = z.infer<typeof sourcedParagraph>;

export const areDistinct = (values: string[]): boolean =>
  new Set(values).size === values.length;

/** Reads and validates a file under `data/`, naming it in any error. */
export function readDataFile<Data>(
  name: string,
  schema: z.ZodType<Data>
): Data {
  try {
    return schema.parse(
      JSON.parse(readFileSync(join(DATA_DIRECTORY, name), "utf8"))
    );
  } catch (cause) {
    const reason = cause instanceof z.ZodError ? z.prettifyError(cause) : cause;
    throw new Error(`data/${name}: ${reason}`, { cause });
  }
}
