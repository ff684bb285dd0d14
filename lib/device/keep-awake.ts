import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let holds = 0;

/** Keeps the screen on until the returned function is called. Battery saver may refuse. */
export function keepScreenOn(): () => void {
  holds += 1;
  const tag = `hold-${holds}`;
  const holding = activateKeepAwakeAsync(tag).then(
    () => true,
    () => false,
  );
  return () =>
    void holding
      .then((held) => (held ? deactivateKeepAwake(tag) : undefined))
      .catch(() => undefined);
}
