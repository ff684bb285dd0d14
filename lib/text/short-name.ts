import { isLongerThan } from './length';

const maxNameLength = 80;

/** One line, with single spaces. */
export function tidyName(name: string): string {
  return name.replace(/\s+/g, ' ').trim();
}

/** Returns what is wrong with a line of text once it is tidied, if anything. */
export function checkLength(text: string, limit: number): string | undefined {
  return isLongerThan(tidyName(text), limit) ? `Use at most ${limit} characters` : undefined;
}

/** A name may be left empty. */
export function checkName(name: string): string | undefined {
  return checkLength(name, maxNameLength);
}

export function checkTitle(title: string): string | undefined {
  return title.trim() ? checkName(title) : 'Enter a title';
}
