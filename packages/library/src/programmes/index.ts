export * from "./programme";
