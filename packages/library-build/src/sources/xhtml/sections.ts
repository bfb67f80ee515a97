import type { ParagraphKind } from "@devotional/library";
import type { HeadRole, PrintedSection, Role } from "./facts";
import type { Line } from "./lines";

const HEAD_ROLES: Role[] = ["part", "group", "number", "title", "subtitle"];
/** "– 12 –" and "- Chapter IV -" dress their numbers, some with an unseen word joiner. */
const NUMBER_DRESS = /^[–\-\s]+(?:Chapter\s+)?|[–\-\s\u2060]+$/g;

export type Cue = Omit<Line, "element">;

function isHead(role: Role): role is HeadRole {
  return HEAD_ROLES.includes(role);
}

export function isParagraph(role: Role): role is ParagraphKind {
  return role !== "omit" && !isHead(role);
}

/** Gathers a book's lines into sections, reading from the top. */
class SectionGatherer {
  readonly sections: PrintedSection[] = [];
  private parts: string[] = [];
  private groups: string[] = [];
  private previousRole: Role = "omit";
  private current: PrintedSection | null = null;
  private lastParagraph: Cue | null = null;

  add(line: Cue) {
    const { role } = line;
    if (isHead(role)) {
      this.addHead(role, line.text.replaceAll("\n", " "));
    } else if (isParagraph(role)) {
      this.addParagraph(role, line);
    }
    this.previousRole = role;
  }

  private closeIfBegun() {
    if (this.lastParagraph && !this.lastParagraph.isLeadIn) {
      this.current = null;
      this.lastParagraph = null;
    }
  }

  private open() {
    if (!this.current) {
      this.current = {
        parts: this.parts,
        groups: this.groups,
        number: null,
        titles: [],
        subtitles: [],
        paragraphs: [],
      };
      this.sections.push(this.current);
    }
    return this.current;
  }

  private addHead(role: HeadRole, text: string) {
    this.closeIfBegun();
    const continues = role === this.previousRole;
    if (role === "part") {
      this.parts = continues ? [...this.parts, text] : [text];
      this.groups = [];
      if (this.current) {
        this.current.parts = this.parts;
      }
    } else if (role === "group") {
      this.groups = [text];
    } else if (role === "number") {
      this.open().number = text.replace(NUMBER_DRESS, "");
    } else {
      this.open()[role === "title" ? "titles" : "subtitles"].push(text);
    }
  }

  private addParagraph(kind: ParagraphKind, line: Cue) {
    if (line.opens || line.isLeadIn) {
      this.closeIfBegun();
    }
    const { anchor, printedNumber, text } = line;
    this.open().paragraphs.push({ anchor, kind, printedNumber, text });
    this.lastParagraph = line;
    if (line.closes) {
      this.closeIfBegun();
    }
  }
}

export function gatherSections(lines: Cue[]): PrintedSection[] {
  const gatherer = new SectionGatherer();
  for (const line of lines) {
    if (line.text !== "") {
      gatherer.add(line);
    }
  }
  return gatherer.sections;
}
