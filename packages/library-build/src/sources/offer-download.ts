import { once } from "node:events";
import { existsSync, mkdirSync, writeFileSync } from "node:fs";
import { dirname } from "node:path";
import { createInterface } from "node:readline";
import type { Readable, Writable } from "node:stream";
import { type Download, downloadSources } from "./download";
import { TERMS } from "./origins";

const ANSWER_TIME_MS = 15_000;
const YES = /^y(es)?$/i;

interface Offer {
  answerTimeMs?: number;
  dir: string;
  downloads: Download[];
  env: NodeJS.ProcessEnv;
  input: Readable & { isTTY?: boolean };
  output: Writable & { isTTY?: boolean };
}

/** The first line typed, or "" after silence or the end of input. */
async function readAnswer(input: Readable, timeMs: number) {
  const lines = createInterface({ input });
  const timer = setTimeout(() => lines.close(), timeMs);
  const [answer = ""] = await Promise.race([
    once(lines, "line"),
    once(lines, "close"),
  ]);
  clearTimeout(timer);
  lines.close();
  return String(answer).trim();
}

/** Asks a person at a terminal, once ever, whether to download the full sources into `dir`. Never throws. */
export async function offerDownload(offer: Offer): Promise<void> {
  const { dir, downloads, env, input, output } = offer;
  const { answerTimeMs = ANSWER_TIME_MS } = offer;
  const askedMarker = `${dir}.asked`;
  const isAttended = input.isTTY && output.isTTY && !env.CI;
  const isSettled =
    env.LIBRARY_EDITION ||
    env.WRITINGS_DIR ||
    existsSync(dir) ||
    existsSync(askedMarker);
  if (isSettled || !isAttended) {
    return;
  }
  const say = (line: string) => output.write(`${line}\n`);
  try {
    mkdirSync(dirname(dir), { recursive: true });
    writeFileSync(askedMarker, "");
    say(
      `The starter library has three books. The full one adds the prayer book and the rest.\n\n${TERMS}`
    );
    output.write(
      `Download the full library now? No answer in ${answerTimeMs / 1000} s means no. [y/N] `
    );
    const answer = await readAnswer(input, answerTimeMs);
    say("");
    if (YES.test(answer)) {
      await downloadSources({ dir, downloads, onProgress: say });
    }
  } catch (error) {
    say(`${(error as Error).message}\nGoing on with the starter.`);
  }
}
