/** The message of whatever lies at the root of a failure. */
export function failureMessage(error: unknown): string {
  // Refused on both IPv4 and IPv6, a connection fails with no message of its own.
  if (error instanceof AggregateError) return failureMessage(error.errors[0]);
  if (!(error instanceof Error)) return String(error);
  return error.cause ? failureMessage(error.cause) : error.message;
}

/** Runs a program's main function. A failure is one plain message and a failing exit code. */
export function runProgram(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(failureMessage(error));
    process.exit(1);
  });
}

/** Keeps listening after the first signal, since npm and a terminal may both send one. */
export const stopSignal = () => new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
