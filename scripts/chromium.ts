import type { LaunchOptions } from '@playwright/test';
import { onPath } from './on-path';

export const chromiumOnPath = (): string | undefined =>
  onPath('chromium') ?? onPath('chromium-browser');

/** With no Chromium on PATH, Playwright uses its own. */
export function launchOptions(): LaunchOptions {
  // No name resolves, so nothing run through these options can reach a real host.
  return {
    executablePath: chromiumOnPath(),
    args: ['--disable-quic', '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
  };
}
