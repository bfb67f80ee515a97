export * from "./day-plan";
export * from "./schema";
