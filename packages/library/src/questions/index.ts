export * from "./daily-question";
