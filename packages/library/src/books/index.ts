export * from "./books";
export * from "./contents";
export * from "./opening-words";
export * from "./reading-position";
export * from "./sections";
