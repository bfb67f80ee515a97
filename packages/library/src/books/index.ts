export * from "./books";
export * from "./sections";
