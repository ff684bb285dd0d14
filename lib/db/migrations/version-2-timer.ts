// A running timer's end is kept against its anchor. With an anchor of zero, the end stands as stored.
export const timerPart = `
  ALTER TABLE timers ADD COLUMN addedSec INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE timers ADD COLUMN unseen INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE timers ADD COLUMN anchorWall INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE timers ADD COLUMN anchorMono REAL NOT NULL DEFAULT 0;
  ALTER TABLE timers ADD COLUMN anchorBootId TEXT;
  ALTER TABLE timers ADD COLUMN anchorBootMs REAL;
`;
