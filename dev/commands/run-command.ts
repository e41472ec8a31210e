const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

/** Takes over the stop signals, so that a command shuts its children down before it exits. */
export function waitForStopSignal(): Promise<void> {
  return new Promise((resolve) => {
    for (const signal of STOP_SIGNALS) process.on(signal, () => resolve());
  });
}

/** Exits when `main` settles. A failure prints its message without a stack trace. */
export function runCommand(main: () => Promise<void>): void {
  main().then(
    () => process.exit(),
    (error: unknown) => {
      console.error(error instanceof Error ? error.message : error);
      process.exit(1);
    },
  );
}
