import { readInPieces } from './pieces';

test('a key anywhere in a long text reads only what is near it, and leaves no crumbs', () => {
  let unitsRead = 0;
  const read = readInPieces(
    (_text, from) => from,
    (piece) => {
      unitsRead += piece.length;
      return piece;
    },
  );
  let text = Array.from({ length: 20_000 }, (_, index) => index).join(' ');
  const pieceCount = read(text).length;
  for (const place of [0, 50_000, 50_500, ...Array(50).fill(Infinity), ...Array(50).fill(0)]) {
    unitsRead = 0;
    text = `${text.slice(0, place)}=${text.slice(place)}`;
    expect(read(text).join('')).toBe(text);
    expect(unitsRead).toBeLessThan(3000);
  }
  expect(read(text).length).toBeLessThan(pieceCount + 10);
});
