import { existsSync } from 'node:fs';
import path from 'node:path';

function findChromium() {
  return (process.env.PATH ?? '')
    .split(path.delimiter)
    .map((directory) => path.join(directory, 'chromium'))
    .find(existsSync);
}

/** Uses CHROMIUM_PATH, then `chromium` on PATH, then the browser that Playwright installed. */
export function createLaunchOptions(args: string[] = []) {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    // Skia needs WebGL, which a machine without a GPU has only through SwiftShader.
    args: ['--enable-unsafe-swiftshader', ...args],
  };
}
