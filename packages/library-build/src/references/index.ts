export { checkContext } from "./context";
export {
  holds,
  isScripture,
  resolveReference,
  resolveScripture,
} from "./resolve";
