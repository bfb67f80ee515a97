export * from "./course";
export * from "./progress";
