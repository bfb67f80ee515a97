export { countWords, textOf } from "@devotional/library";
export { checkContext } from "./context";
export {
  holds,
  isScripture,
  resolveReference,
  resolveScripture,
} from "./resolve";
