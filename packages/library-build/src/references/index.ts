export { BrokenReferenceError, parseReference } from "./reference";
export { resolveReference, textOf } from "./resolve";
export { countWords, splitSentences } from "./sentences";
