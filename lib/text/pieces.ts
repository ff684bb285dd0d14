/** A place at or after `from` where the text can be cut, or else its length. */
type NextCut = (text: string, from: number) => number;
type Piece<Result> = { text: string; result: Result };

const pieceLength = 500;

/**
 * Reads a text piece by piece and remembers the pieces, so that after an edit only those that
 * changed are read again. A key is then quick however long the text is.
 */
export function readInPieces<Result>(
  nextCut: NextCut,
  read: (piece: string) => Result,
): (text: string) => Result[] {
  let pieces: Piece<Result>[] = [];
  return (text) => {
    const isCut = (index: number): boolean => index === 0 || nextCut(text, index) === index;
    const head: Piece<Result>[] = [];
    let start = 0;
    for (const piece of pieces) {
      const after = start + piece.text.length;
      if (text.slice(start, after) !== piece.text || !isCut(after)) break;
      head.push(piece);
      start = after;
    }
    const tail: Piece<Result>[] = [];
    let end = text.length;
    for (const piece of pieces.slice(head.length).reverse()) {
      const before = end - piece.text.length;
      if (before < start || text.slice(before, end) !== piece.text || !isCut(before)) break;
      tail.push(piece);
      end = before;
    }
    // A neighbour is read again too, or each key at either end would become a piece of its own.
    if (head.length > 0) start -= head.pop()?.text.length ?? 0;
    else end += tail.pop()?.text.length ?? 0;
    while (start < end) {
      const isLast = end - start < 2 * pieceLength;
      const piece = text.slice(
        start,
        isLast ? end : Math.min(end, nextCut(text, start + pieceLength)),
      );
      head.push({ text: piece, result: read(piece) });
      start += piece.length;
    }
    pieces = head.concat(tail.reverse());
    return pieces.map(({ result }) => result);
  };
}
