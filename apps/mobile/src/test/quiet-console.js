import { format } from "node:util";

// A warning fails its test. A test that expects one spies on the console.
const complaints = [];

for (const level of ["warn", "error"]) {
  console[level] = (...parts) => {
    complaints.push(`console.${level}: ${format(...parts)}`);
  };
}

afterEach(() => {
  const unexpected = complaints.splice(0);
  if (unexpected.length > 0) {
    throw new Error(unexpected.join("\n\n"));
  }
});
