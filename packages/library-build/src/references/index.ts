export { resolveReference, textOf } from "./resolve";
export { countWords } from "./sentences";
