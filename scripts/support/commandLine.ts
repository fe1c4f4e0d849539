export function parseIntegerOption(name: string, text: string): number {
  if (!/^\d{1,15}$/.test(text.trim())) {
    throw new Error(`--${name} must be a non-negative integer, got "${text}".`);
  }
  return Number(text);
}

/** Reports a failure as one line, without a stack trace. */
export async function runCommand(
  command: () => void | Promise<void>,
): Promise<void> {
  // A reader such as `head` may close the pipe early.
  process.stdout.on('error', () => process.exit());
  try {
    await command();
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}
