/** Runs a process's main function. A failure prints its message without a stack trace and exits with status 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    // A refused connection to a host with several addresses is an AggregateError, whose message is empty.
    console.error(error instanceof Error && error.message ? error.message : error);
    process.exit(1);
  }
}
