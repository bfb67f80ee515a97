export * from "./cited-text";
export * from "./piece";
export * from "./reference";
export * from "./sentences";
export * from "./starter-drift";
