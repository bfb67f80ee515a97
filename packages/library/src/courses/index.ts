export * from "./course";
export * from "./standing";
