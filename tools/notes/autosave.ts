import { onErase } from '@/lib/db/lifecycle';
import { onActivityChange } from '@/lib/device/app-activity';
import { saveNote } from './store';

export type Autosave = {
  change: (body: string) => void;
  flush: () => void;
  /** Watches the app until the function it returns is called, which saves what is left. */
  start: () => () => void;
};

// Counted from the first unsaved key, not the last, so that steady typing is saved too.
// With the write itself, it stays under half a second.
const delayMs = 300;

export function createAutosave(id: string): Autosave {
  let unsaved: string | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let erased = false;

  function flush(): void {
    clearTimeout(timer);
    if (unsaved !== undefined && !erased) saveNote(id, unsaved);
    unsaved = timer = undefined;
  }

  return {
    change(body) {
      unsaved = body;
      timer ??= setTimeout(flush, delayMs);
    },
    flush,
    start() {
      const stopWatchingActivity = onActivityChange(flush);
      const stopWatchingErase = onErase(() => (erased = true));
      return () => {
        stopWatchingActivity();
        stopWatchingErase();
        flush();
      };
    },
  };
}
