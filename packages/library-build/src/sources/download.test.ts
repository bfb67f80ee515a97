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
import { PassThrough } from "node:stream";
import { afterEach, beforeEach, describe, expect, it } from "vitest";
import { downloadSources } from "./download";
import { offerDownload } from "./offer-download";
import { listDownloads, TERMS } from "./origins";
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

const downloadsOf = (files) =>
  Object.entries(files).map(([file, content]) => ({
    file,
    sha256: sha256(content),
    url: `http://127.0.0.1:${server.address().port}/${file}`,
  }));

async function download({ files = FILES, timeLimitMs } = {}) {
  const progress: string[] = [];
  await downloadSources({
    dir,
    timeLimitMs,
    onProgress: (line) => progress.push(line),
    downloads: downloadsOf(files),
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

describe("the offer at the first start", () => {
  /** Resolves to all that was printed. */
  async function offer(respond, { isTTY = true, env = {} } = {}) {
    const input = Object.assign(new PassThrough(), { isTTY });
    const output = Object.assign(new PassThrough(), { isTTY });
    respond(input);
    const downloads = downloadsOf(FILES);
    await offerDownload({
      dir,
      downloads,
      env,
      input,
      output,
      answerTimeMs: 50,
    });
    return String(output.read() ?? "");
  }
  const sayYes = (input) => input.write("Yes\n");

  it("shows the terms, and downloads on a yes", async () => {
    expect(await offer(sayYes)).toContain(TERMS);
    expect(readdirSync(dir)).toEqual(Object.keys(FILES));
  });

  it.each([
    ["a no", (input) => input.write("n\n")],
    ["Enter alone", (input) => input.write("\n")],
    ["the end of input", (input) => input.end()],
    ["silence", () => undefined],
  ])("downloads nothing on %s, and never asks again", async (_, respond) => {
    expect(await offer(respond)).toContain("Download the full library");
    expect(await offer(sayYes)).toBe("");
    expect(requested).toEqual([]);
  });

  it("goes on with the starter when the download fails", async () => {
    answerSecond = (response) => response.writeHead(503).end();
    expect(await offer(sayYes)).toMatch(/503.*\nGoing on with the starter/);
    expect(existsSync(dir)).toBe(false);
  });

  it.each([
    ["without a terminal", { isTTY: false }],
    ["in CI", { env: { CI: "true" } }],
    ["once an edition is named", { env: { LIBRARY_EDITION: "starter" } }],
    ["when the sources are at hand", { env: { WRITINGS_DIR: "texts" } }],
  ])("saves its question %s", async (_, options) => {
    expect(await offer(sayYes, options)).toBe("");
    expect(requested).toEqual([]);
    expect(await offer(sayYes)).toContain(TERMS);
  });
});
