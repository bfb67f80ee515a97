import { choosesFile, mockPhone } from "../../test/journal-phone";

const { pickFile } = require("./files");

it("reads a picked file where it lies, and leaves no copy", async () => {
  choosesFile("backup.json", "{}");
  const file = await pickFile();
  expect([file.name, file.size, await file.text()]).toEqual([
    "backup.json",
    2,
    "{}",
  ]);
  expect(mockPhone.files.size).toBe(1);
});

it("gives nothing when the picker is cancelled", async () => {
  expect(await pickFile()).toBeNull();
});
