// Lets the exported website start without a network.
import { readFileSync, writeFileSync } from 'node:fs';
import { generateSW } from 'workbox-build';

/** Runs in the page, ahead of the app. A development server has no worker, so it is added here. */
function startWorker(): void {
  const { serviceWorker, locks } = navigator;
  if (!serviceWorker) return;
  addEventListener('load', () => void serviceWorker.register('/sw.js'));
  // A reload alone leaves a new version waiting. The lock keeps a second tab from bringing it in
  // while the first is in use.
  void locks.request('everyday-run', async () => {
    const waiting = (await serviceWorker.getRegistration())?.waiting;
    if (waiting && serviceWorker.controller) {
      serviceWorker.addEventListener('controllerchange', () => location.reload());
      waiting.postMessage({ type: 'SKIP_WAITING' });
    }
    await new Promise(() => undefined);
  });
}

async function main(): Promise<void> {
  const page = readFileSync('dist/index.html', 'utf8');
  writeFileSync(
    'dist/index.html',
    page.replace('</head>', `<script>(${startWorker})()</script>$&`),
  );
  const { warnings } = await generateSW({
    globDirectory: 'dist',
    globPatterns: ['**/*'],
    // The default leaves out node_modules, under which the fonts and SQLite are exported.
    globIgnores: ['metadata.json', '**/*.map'],
    maximumFileSizeToCacheInBytes: 10_000_000,
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/\.json$/],
    inlineWorkboxRuntime: true,
    sourcemap: false,
    swDest: 'dist/sw.js',
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

void main();
