import { once } from "node:events";
import {
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from "node:fs";
import { createServer, type Server, type ServerResponse } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterEach, beforeEach, describe, expect, it } from "vitest";
import { downloadSources } from "./download";
import { listDownloads } from "./origins";
import { sha256 } from "./source-files";

const FILES = { "one.xhtml": "<p>first</p>", "two.txt": "second" };

let server: Server;
let root: string;
let dir: string;
let requested: string[];
let answerSecond: ((response: ServerResponse) => void) | null;

beforeEach(async () => {
  root = mkdtempSync(join(tmpdir(), "writings-"));
  dir = join(root, "cache");
  requested = [];
  answerSecond = null;
  server = createServer((request, response) => {
    const file = request.url.slice(1);
    requested.push(file);
    if (file === "two.txt" && answerSecond) {
      answerSecond(response);
    } else {
      response.end(FILES[file]);
    }
  }).listen(0, "127.0.0.1");
  await once(server, "listening");
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
  rmSync(root, { recursive: true });
});

async function download({ files = FILES, timeLimitMs } = {}) {
  const progress: string[] = [];
  await downloadSources({
    dir,
    timeLimitMs,
    onProgress: (line) => progress.push(line),
    downloads: Object.entries(files).map(([file, content]) => ({
      file,
      sha256: sha256(content),
      url: `http://127.0.0.1:${server.address().port}/${file}`,
    })),
  });
  return progress;
}

describe("downloading the sources", () => {
  it("fills the cache and reports each file", async () => {
    expect(await download()).toEqual(["[1/2] one.xhtml", "[2/2] two.txt"]);
    expect(readFileSync(join(dir, "two.txt"), "utf8")).toBe("second");
    expect(readdirSync(root)).toEqual(["cache"]);
  });

  it("asks again only for a file that was damaged in the cache", async () => {
    await download();
    writeFileSync(join(dir, "two.txt"), "damaged");
    await download();
    expect(requested).toEqual(["one.xhtml", "two.txt", "two.txt"]);
    expect(readFileSync(join(dir, "two.txt"), "utf8")).toBe("second");
  });

  it.each([
    ["a wrong checksum", (r) => r.end("other"), /two\.txt.*SHA-256/],
    ["a missing file", (r) => r.writeHead(404).end(), /two\.txt.*404/],
    [
      "a broken connection",
      (r) =>
        r
          .writeHead(200, { "content-length": 99 })
          .write("sec", () => r.destroy()),
      /Could not download.*two\.txt/,
    ],
  ])("names %s, leaves no cache, and resumes", async (_, answer, message) => {
    answerSecond = answer;
    await expect(download()).rejects.toThrow(message);
    expect(existsSync(dir)).toBe(false);

    answerSecond = null;
    expect(await download()).toEqual([
      "[1/2] one.xhtml (cached)",
      "[2/2] two.txt",
    ]);
  });

  it("gives up on a server that never answers", async () => {
    answerSecond = () => undefined;
    await expect(
      download({ files: { "two.txt": "second" }, timeLimitMs: 50 })
    ).rejects.toThrow(/timeout/);
  });

  it("keeps the last good cache when a newly pinned file fails", async () => {
    await download();
    await expect(
      download({ files: { ...FILES, "two.txt": "revised" } })
    ).rejects.toThrow(/SHA-256/);
    expect(readFileSync(join(dir, "two.txt"), "utf8")).toBe("second");
  });

  it("pins every origin to a commit, and lets a mirror replace them all", () => {
    for (const { url } of listDownloads()) {
      expect(url).toMatch(/^https:.*\/[0-9a-f]{40}\//);
    }
    for (const { file, url } of listDownloads("http://127.0.0.1/texts/")) {
      expect(url).toBe(`http://127.0.0.1/texts/${file}`);
    }
  });
});
