import { isLongerThan } from './length';

const maxNameLength = 80;

/** One line, with single spaces. */
export function tidyName(name: string): string {
  return name.replace(/\s+/g, ' ').trim();
}

/** Returns what is wrong with an optional name, if anything. */
export function checkName(name: string): string | undefined {
  return isLongerThan(tidyName(name), maxNameLength)
    ? `Use at most ${maxNameLength} characters`
    : undefined;
}
