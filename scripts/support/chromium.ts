import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Uses the Chromium in CHROMIUM_PATH or on PATH; nothing is downloaded. */
export function getChromiumLaunchOptions(): {
  executablePath: string;
  args: string[];
} {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map(name => which.sync(name, { nothrow: true })).find(
      Boolean,
    );
  if (!executablePath) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Install Chromium or set CHROMIUM_PATH.`,
    );
  }
  return { executablePath, args: ['--disable-quic', '--disable-gpu'] };
}
