export { MARK_COLOURS, MARK_KINDS } from "../vocabulary";
export * from "./marks";
export { discardNoteDraft, saveNoteDraft } from "./note-drafts";
export * from "./positions";
export * from "./read-marks";
