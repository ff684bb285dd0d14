const planColumns = `
    kind TEXT NOT NULL DEFAULT 'laps' CHECK (kind IN ('laps', 'repeats', 'group', 'finish')),
    rest TEXT NOT NULL DEFAULT 'none' CHECK (rest IN ('none', 'tap', 'fixed', 'every')),
    restMs INTEGER NOT NULL DEFAULT 0,
    reps INTEGER,
    names TEXT NOT NULL DEFAULT '',
    startGapMs INTEGER NOT NULL DEFAULT 0,
    lapMetres REAL,
    lapUnit TEXT NOT NULL DEFAULT 'm' CHECK (lapUnit IN ('m', 'km', 'yd', 'mi')),
    raceMetres REAL,
    raceUnit TEXT NOT NULL DEFAULT 'm' CHECK (raceUnit IN ('m', 'km', 'yd', 'mi')),
    paceUnit TEXT NOT NULL DEFAULT 'km' CHECK (paceUnit IN ('km', 'mile', '100m', '100yd')),
    targetMs INTEGER`;

const lapUnit = "CASE lapMetres WHEN 1000 THEN 'km' WHEN 1609.344 THEN 'mi' ELSE 'm' END";

/** A run becomes a plan and marks. Every earlier run is of the kind Laps. */
export const stopwatchPart = `
  ALTER TABLE stopwatchSession RENAME TO oldSession;
  ALTER TABLE stopwatchOptions RENAME TO oldOptions;
  ALTER TABLE stopwatchRuns RENAME TO oldRuns;

  CREATE TABLE stopwatchSession (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    runId TEXT NOT NULL,
    name TEXT NOT NULL DEFAULT '',
    rivalId TEXT,
    startedAt INTEGER,
    accumulatedMs REAL NOT NULL,
    anchorWall INTEGER NOT NULL,
    anchorMono REAL NOT NULL,
    anchorBootId TEXT,
    anchorBootMs REAL,
    stoppedAtMs INTEGER,
    stoppedBy TEXT CHECK (stoppedBy IN ('press', 'mark')),${planColumns}
  );
  CREATE TABLE stopwatchOptions (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    bigFigure TEXT NOT NULL CHECK (bigFigure IN ('total', 'lap')),
    beep INTEGER NOT NULL,
    countInSec INTEGER NOT NULL,
    speak INTEGER NOT NULL DEFAULT 0,
    volumeKeys INTEGER NOT NULL DEFAULT 0,
    lockScreenOffered INTEGER NOT NULL DEFAULT 0
  );
  CREATE TABLE stopwatchRuns (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    rivalId TEXT,
    startedAt INTEGER NOT NULL,
    totalMs INTEGER NOT NULL,
    lapCount INTEGER NOT NULL,
    typicalMs INTEGER,${planColumns}
  );
  CREATE TABLE stopwatchMarks (
    runId TEXT NOT NULL,
    id INTEGER NOT NULL,
    atMs INTEGER NOT NULL,
    person INTEGER NOT NULL DEFAULT 0,
    go INTEGER NOT NULL DEFAULT 0,
    name TEXT NOT NULL DEFAULT '',
    approximate INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (runId, id)
  ) WITHOUT ROWID;
  CREATE INDEX stopwatchMarksNamed ON stopwatchMarks (runId, id, name) WHERE name <> '';

  INSERT INTO stopwatchMarks (runId, id, atMs, name)
    SELECT runId, row_number() OVER (PARTITION BY runId ORDER BY splitMs), splitMs, name
    FROM stopwatchLaps;
  INSERT INTO stopwatchRuns
    (id, name, startedAt, totalMs, lapMetres, lapUnit, paceUnit, targetMs, lapCount, typicalMs)
    SELECT id, oldRuns.name, startedAt, totalMs, lapMetres, ${lapUnit}, paceUnit, targetMs,
      count(splitMs), 10 * round(max(splitMs) / 10 * 1.0 / count(splitMs))
    FROM oldRuns LEFT JOIN stopwatchLaps ON runId = id GROUP BY id;
  INSERT INTO stopwatchOptions (id, bigFigure, beep, countInSec)
    SELECT id, bigFigure, beep, countInSec FROM oldOptions;

  INSERT OR IGNORE INTO oldSession SELECT id, hex(randomblob(16)), NULL, 0, 0, 0, 0 FROM oldOptions;
  INSERT INTO stopwatchSession
    (id, runId, startedAt, accumulatedMs, anchorWall, anchorMono, stoppedAtMs, stoppedBy,
      rivalId, lapMetres, lapUnit, paceUnit, targetMs)
    SELECT id, runId, startedAt, accumulatedMs, anchorWall, anchorMono, stoppedAtMs,
      CASE WHEN startedAt IS NOT NULL AND stoppedAtMs IS NOT NULL THEN 'press' END,
      rivalRunId, lapMetres, ${lapUnit}, coalesce(paceUnit, 'km'), targetMs
    FROM oldSession LEFT JOIN oldOptions USING (id);

  DROP TABLE oldSession;
  DROP TABLE oldOptions;
  DROP TABLE oldRuns;
  DROP TABLE stopwatchLaps;
`;
