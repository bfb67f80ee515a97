export interface TextFile {
  mimeType: "text/plain" | "application/json";
  name: string;
  text: string;
}
