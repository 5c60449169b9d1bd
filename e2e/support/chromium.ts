import which from 'which';

/** The headless shell is the same engine without the browser UI, which halves a journey's cost. */
const EXECUTABLE_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser'];

/** A request that a test fails to intercept cannot leave the machine. */
const LOOPBACK_ONLY_ARG =
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1';

export function findChromium() {
  const { CHROMIUM_PATH } = process.env;
  const executablePath = (CHROMIUM_PATH ? [CHROMIUM_PATH] : EXECUTABLE_NAMES)
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) throw new Error('Chromium not found: add it to PATH or set CHROMIUM_PATH.');
  return executablePath;
}

export function getChromiumLaunchOptions() {
  return { executablePath: findChromium(), args: ['--disable-quic', LOOPBACK_ONLY_ARG] };
}
