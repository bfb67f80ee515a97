export { modernForms } from "./archaic";
export type { Hit } from "./hits";
export * from "./index-schema";
export {
  formatQuery,
  MAX_QUERY_LENGTH,
  parseQuery,
  type Query,
  type QueryProblem,
} from "./query";
export { parseReferenceName, referenceKey } from "./reference-key";
export { MAX_HITS } from "./result-rows";
export * from "./search";
export * from "./snippet";
export { soundOf } from "./sound";
export { spellingsIn } from "./spelling";
