const graceSeconds = 25;

/** Starts the parts of a server, and stops them in reverse order on a signal or a failure. */
export async function runUntilStopped(start: (parts: AsyncDisposableStack) => Promise<void>) {
  const asked = new Promise<void>((resolve) => {
    // `disconnect` comes when the launcher is gone.
    for (const event of ['SIGINT', 'SIGTERM', 'SIGHUP', 'disconnect'])
      process.on(event, () => resolve());
    if (process.send && !process.connected) resolve();
  });
  process.channel?.unref();
  const parts = new AsyncDisposableStack();
  try {
    await start(parts);
    await asked;
  } finally {
    setTimeout(() => {
      console.error(`Work was still under way after ${graceSeconds} seconds. Stopping anyway.`);
      process.exit(1);
    }, graceSeconds * 1000).unref();
    await parts.disposeAsync();
  }
}
