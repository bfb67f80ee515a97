import crc32 from "crc-32";
import stableStringify from "fast-json-stable-stringify";

/** Taken from the values with their keys sorted, so a file's layout does not affect it. */
export function checksumOf(content: object): string {
  // biome-ignore lint/suspicious/noBitwiseOperators: the library's result is signed
  const unsigned = crc32.str(stableStringify(content)) >>> 0;
  return `crc32:${unsigned.toString(16).padStart(8, "0")}`;
}
