/** Called with how much is done, from 0 to 1. */
export type Progress = (fraction: number) => void;

/** Each report redraws the screen, and the work waits for that, so only new tenths are passed on. */
export function inTenths(onProgress: Progress): Progress {
  let reported = 0;
  return (fraction) => {
    const tenths = Math.floor(fraction * 10);
    if (tenths > reported) onProgress(tenths / 10);
    reported = tenths;
  };
}
