export { countWords, textOf } from "@devotional/library";
export { isScripture, resolveReference, resolveScripture } from "./resolve";
