export * from "./index-schema";
export {
  MAX_QUERY_LENGTH,
  parseQuery,
  type Query,
  type QueryProblem,
} from "./query";
export * from "./search";
export * from "./snippet";
