export { MARK_COLOURS, MARK_KINDS } from "../vocabulary";
export * from "./marks";
export * from "./positions";
