import { and, eq } from "drizzle-orm";
import { annotation, noteDraft } from "../schema";

export type MarkKey = Pick<
  typeof annotation.$inferSelect,
  "paragraphId" | "kind"
>;

export const isMark = ({ paragraphId, kind }: MarkKey) =>
  and(eq(annotation.paragraphId, paragraphId), eq(annotation.kind, kind));

export const isDraftOn = (paragraphId: string) =>
  eq(noteDraft.paragraphId, paragraphId);
