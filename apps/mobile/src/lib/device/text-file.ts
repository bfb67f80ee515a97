export interface TextFile {
  mimeType: "text/plain" | "application/json";
  name: string;
  text: string;
}

/** Saves a file. Resolves to whether it was also read back, which a browser cannot do. */
export type SaveFile = (file: TextFile) => Promise<boolean>;
