export { modernForms } from "./archaic";
export { MAX_HITS } from "./findings";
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
export * from "./search";
export * from "./snippet";
export { spellingsIn } from "./spelling";
