import which from "which";

/** Pixels per dp of a 1080×2400 phone. */
export const PHONE_DENSITY = 2.625;

export function findChromium(): string {
  const executablePath = process.env.CHROMIUM_PATH ?? which.sync("chromium", { nothrow: true });
  if (executablePath === null) {
    throw new Error('No "chromium" executable on PATH. Install it or set CHROMIUM_PATH.');
  }
  return executablePath;
}
