/** Splits at the line breaks of every system. CRLF is one break. */
export function splitLines(text: string): string[] {
  return text.split(/\r\n|[\n\r\u2028\u2029]/);
}
