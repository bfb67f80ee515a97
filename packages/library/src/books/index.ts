export * from "./books";
export * from "./contents";
export * from "./opening-words";
export * from "./place-in-view";
export * from "./sections";
