import { existsSync } from "node:fs";
import { mkdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { sha256 } from "./source-files";

export interface Download {
  file: string;
  sha256: string;
  url: string;
}

const TIME_LIMIT_MS = 15_000;

async function isCached(dir: string, download: Download) {
  const path = join(dir, download.file);
  return existsSync(path) && sha256(await readFile(path)) === download.sha256;
}

/** A slow connection may take its time, but a silent one is given up. */
async function request(url: string, timeLimitMs: number) {
  const controller = new AbortController();
  const silence = setTimeout(
    () => controller.abort(new Error("timeout: the server fell silent")),
    timeLimitMs
  );
  try {
    const response = await fetch(url, { signal: controller.signal });
    if (!(response.ok && response.body)) {
      throw new Error(`the server answered ${response.status}`);
    }
    const chunks: Uint8Array[] = [];
    for await (const chunk of response.body) {
      silence.refresh();
      chunks.push(chunk);
    }
    return Buffer.concat(chunks);
  } finally {
    clearTimeout(silence);
  }
}

async function fetchChecked(download: Download, timeLimitMs: number) {
  const bytes = await request(download.url, timeLimitMs).catch(
    (error: Error) => {
      const { message } = error.cause instanceof Error ? error.cause : error;
      throw new Error(`Could not download ${download.url}: ${message}.`, {
        cause: error,
      });
    }
  );
  if (sha256(bytes) !== download.sha256) {
    throw new Error(
      `${download.file} is not the pinned file: it fails its SHA-256 check.`
    );
  }
  return bytes;
}

/**
 * Fills `dir` with the files. They gather in a folder beside it that takes its
 * place only when complete, so a failure changes nothing and a retry resumes.
 */
export async function downloadSources(job: {
  dir: string;
  downloads: Download[];
  onProgress: (line: string) => void;
  timeLimitMs?: number;
}) {
  const { dir, downloads, onProgress, timeLimitMs = TIME_LIMIT_MS } = job;
  const staging = `${dir}.partial`;
  await mkdir(staging, { recursive: true });
  for (const [index, download] of downloads.entries()) {
    const step = `[${index + 1}/${downloads.length}] ${download.file}`;
    // biome-ignore lint/performance/noAwaitInLoops: one request at a time spares the host, and progress reads in order.
    if (await isCached(staging, download)) {
      onProgress(`${step} (cached)`);
      continue;
    }
    const isKept = await isCached(dir, download);
    onProgress(isKept ? `${step} (cached)` : step);
    await writeFile(
      join(staging, download.file),
      await (isKept
        ? readFile(join(dir, download.file))
        : fetchChecked(download, timeLimitMs))
    );
  }
  await rm(dir, { recursive: true, force: true });
  await rename(staging, dir);
}
