import { type CheerioAPI, load } from "cheerio";
import type { BookFacts, Role } from "./facts";

export type Node = ReturnType<CheerioAPI["root"]>[number]["children"][number];
type Element = Extract<Node, { attribs: unknown }>;

/** One paragraph, heading or table row of the publisher's page. */
export interface Line {
  anchor: string | null;
  closes: boolean;
  element: Element;
  isLeadIn: boolean;
  opens: boolean;
  printedNumber: string | null;
  role: Role;
  text: string;
}

const LINES = "p, h1, h2, h3, h4, tr";
const BACK_MATTER = ".bf *, .df *, .wf *";
/** Paragraph numbers and footnote marks. */
export const MARKS = "a.td, sup:has(a)";

// The publisher's class names are opaque, but the same in every file.
const SHARED_ROLES: [string, Role][] = [
  ["nav *, .e *", "omit"],
  // These explain the footnotes, and repeat a printed number.
  [".hc:has(p.l:contains('References to the Qur')) p, p.db.if", "omit"],
  [".c.q, .ic .te", "number"],
  ["h2, p.l", "title"],
  [".ic .j, .ub > p.c", "subtitle"],
  ["p.kb, p.c.p, p.jb", "heading"],
  ["p.cb", "rubric"],
  ["p.ac, p.dc", "attribution"],
];

const SPACES = /[ \t\r\n]+/g;
const SPACED_BREAKS = / *\n[ \n]*/g;
const EDGES = /^[ \n]+|[ \n]+$/g;

function hasClass(node: Element, name: string) {
  return node.attribs.class?.split(" ").includes(name) ?? false;
}

function isSetOnItsOwnLine(node: Element) {
  const { parent } = node;
  return (
    hasClass(node, "ce") ||
    (hasClass(node, "nb") && hasClass(node, "dd")) ||
    (parent !== null && "attribs" in parent && hasClass(parent, "rd"))
  );
}

function flowText(node: Node, marks: Set<Node>): string {
  if (node.type === "text") {
    return node.data.replace(SPACES, " ");
  }
  if (!("attribs" in node) || marks.has(node)) {
    return "";
  }
  const inner = node.children.map((child) => flowText(child, marks)).join("");
  if (node.name === "br" || (node.name === "span" && isSetOnItsOwnLine(node))) {
    return `\n${inner}\n`;
  }
  return node.name === "td" ? ` ${inner} ` : inner;
}

function textOf(node: Node, marks: Set<Node>) {
  return flowText(node, marks)
    .replaceAll(/ {2,}/g, " ")
    .replace(SPACED_BREAKS, "\n")
    .replace(EDGES, "")
    .normalize("NFC");
}

const childrenOf = (node: Element) =>
  node.children.filter((child) => "attribs" in child);

/** Walks the tree itself: a selector would be compiled anew for every line. */
function linksIn(node: Element, className: string): Element[] {
  return childrenOf(node).flatMap((child) =>
    child.name === "a" && hasClass(child, className)
      ? child
      : linksIn(child, className)
  );
}

function isVerse(line: Element, text: string, marks: Set<Node>) {
  const stanza = childrenOf(line).find(
    (child) => child.name === "span" && hasClass(child, "be")
  );
  return hasClass(line, "rd") || (!!stanza && textOf(stanza, marks) === text);
}

export function parsePage(xhtml: string) {
  return load(xhtml, { xml: true });
}

/** The page's lines up to its back matter, each with the role that it plays. */
export function readLines(
  $: CheerioAPI,
  facts: Pick<BookFacts, "closes" | "end" | "leadIn" | "opens" | "roles">
): Line[] {
  const matching = (selector?: string) =>
    new Set<Node>(selector ? $(selector).toArray() : []);
  const marks = matching(MARKS);
  const ends = matching(
    facts.end ? `${facts.end}, ${BACK_MATTER}` : BACK_MATTER
  );
  const opens = matching(facts.opens);
  const closes = matching(facts.closes);
  const leadIns = matching(facts.leadIn);
  const roles = [...(facts.roles ?? []), ...SHARED_ROLES].map(
    ([selector, role]) => ({ matches: matching(selector), role })
  );

  const elements = $("body").find(LINES).toArray();
  const end = elements.findIndex((element) => ends.has(element));
  if (end === -1) {
    throw new Error("The page has no trailer, so it may be cut short.");
  }
  return elements.slice(0, end).map((element) => {
    const text = textOf(element, marks);
    return {
      element,
      text,
      role:
        roles.find(({ matches }) => matches.has(element))?.role ??
        (isVerse(element, text, marks) ? "verse" : "text"),
      anchor: linksIn(element, "sf")[0]?.attribs.id ?? null,
      printedNumber: $.text(linksIn(element, "td")) || null,
      opens: opens.has(element),
      closes: closes.has(element),
      isLeadIn: leadIns.has(element),
    };
  });
}
