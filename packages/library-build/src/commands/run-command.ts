/** Runs a command; a failure prints its message and sets the exit code. */
export async function runCommand(command: () => Promise<void> | void) {
  try {
    await command();
  } catch (error) {
    // A plain Error is one of ours, worded for the reader; any other is a bug.
    const isExplained = error instanceof Error && error.name === "Error";
    console.error(isExplained ? error.message : error);
    process.exitCode = 1;
  }
}
