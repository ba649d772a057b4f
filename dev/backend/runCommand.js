/**
 * Runs `main(onExit)`, then the cleanup functions that it passed to `onExit`, in reverse order.
 * Cleanup also runs after a signal or an error, which is printed as its message alone.
 */
export async function runCommand(main) {
  const cleanups = [];
  const signalled = new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve(130));
  });

  let exitCode;
  try {
    exitCode = await Promise.race([main((cleanup) => cleanups.unshift(cleanup)), signalled]);
  } catch (error) {
    console.error(error.name === 'Error' ? error.message : error);
    exitCode = 1;
  }
  for (const cleanup of cleanups) await cleanup();
  process.exit(exitCode ?? 0);
}

/** Keeps a command running until it receives a signal. */
export function waitForSignal() {
  return new Promise(() => {});
}
