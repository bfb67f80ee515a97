export * from "./index-schema";
export {
  formatQuery,
  MAX_QUERY_LENGTH,
  parseQuery,
  type Query,
  type QueryProblem,
} from "./query";
export * from "./search";
export * from "./snippet";
export { spellingsIn } from "./spelling";
