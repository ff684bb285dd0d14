export const versionOne = `
  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    unitSystem TEXT NOT NULL CHECK (unitSystem IN ('metric', 'imperial')),
    theme TEXT NOT NULL CHECK (theme IN ('light', 'dark', 'system')),
    decimals INTEGER NOT NULL CHECK (decimals BETWEEN 0 AND 6),
    defaultFrom TEXT NOT NULL,
    defaultTo TEXT NOT NULL,
    favouriteHintSeen INTEGER NOT NULL
  );
  CREATE TABLE toolPrefs (
    toolId TEXT PRIMARY KEY,
    favourite INTEGER NOT NULL DEFAULT 0,
    lastUsedAt INTEGER
  );
  CREATE TABLE historyEntries (
    id TEXT PRIMARY KEY,
    toolId TEXT NOT NULL,
    input TEXT NOT NULL,
    output TEXT NOT NULL,
    createdAt INTEGER NOT NULL
  );

  CREATE TABLE stopwatchSession (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    runId TEXT NOT NULL,
    startedAt INTEGER,
    accumulatedMs REAL NOT NULL,
    anchorWall INTEGER NOT NULL,
    anchorMono REAL NOT NULL,
    stoppedAtMs INTEGER
  );
  CREATE TABLE stopwatchOptions (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    bigFigure TEXT NOT NULL CHECK (bigFigure IN ('total', 'lap')),
    beep INTEGER NOT NULL,
    countInSec INTEGER NOT NULL,
    lapMetres REAL,
    paceUnit TEXT NOT NULL CHECK (paceUnit IN ('km', 'mile', '100m')),
    targetMs INTEGER,
    rivalRunId TEXT
  );
  CREATE TABLE stopwatchRuns (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    startedAt INTEGER NOT NULL,
    totalMs INTEGER NOT NULL,
    lapMetres REAL,
    paceUnit TEXT NOT NULL CHECK (paceUnit IN ('km', 'mile', '100m')),
    targetMs INTEGER
  );
  CREATE TABLE stopwatchLaps (
    runId TEXT NOT NULL,
    splitMs INTEGER NOT NULL,
    name TEXT NOT NULL,
    PRIMARY KEY (runId, splitMs)
  ) WITHOUT ROWID;

  CREATE TABLE currencyRates (
    code TEXT PRIMARY KEY,
    perEuro TEXT NOT NULL,
    rateDate TEXT NOT NULL
  );
  CREATE TABLE manualRates (
    fromCode TEXT NOT NULL,
    toCode TEXT NOT NULL,
    rate TEXT NOT NULL,
    rateDate TEXT NOT NULL,
    PRIMARY KEY (fromCode, toCode)
  );
  CREATE TABLE rateMeta (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    lastFetchedAt INTEGER,
    lastStatus TEXT NOT NULL CHECK (lastStatus IN ('ok', 'offline', 'error'))
  );

  CREATE TABLE clockZones (
    id TEXT PRIMARY KEY,
    ianaZone TEXT NOT NULL,
    label TEXT NOT NULL,
    sortOrder INTEGER NOT NULL
  );
  CREATE TABLE timers (
    id TEXT PRIMARY KEY,
    label TEXT NOT NULL,
    durationSec INTEGER NOT NULL,
    remainingSec REAL NOT NULL,
    endsAt INTEGER,
    state TEXT NOT NULL CHECK (state IN ('idle', 'running', 'paused', 'done')),
    notificationId TEXT
  );
  CREATE TABLE countdowns (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    date TEXT NOT NULL,
    category TEXT NOT NULL CHECK (category IN ('birthday', 'trip', 'other')),
    repeatsYearly INTEGER NOT NULL,
    createdAt INTEGER NOT NULL
  );

  CREATE TABLE lists (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('shopping', 'todo', 'chore', 'packing')),
    pinned INTEGER NOT NULL,
    archived INTEGER NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  );
  CREATE TABLE listItems (
    id TEXT PRIMARY KEY,
    listId TEXT NOT NULL REFERENCES lists (id) ON DELETE CASCADE,
    text TEXT NOT NULL,
    quantity TEXT,
    checked INTEGER NOT NULL,
    sortOrder INTEGER NOT NULL
  );
  CREATE INDEX listItemsByList ON listItems (listId, checked);
  CREATE TABLE notes (
    id TEXT PRIMARY KEY,
    updatedAt INTEGER NOT NULL,
    body TEXT NOT NULL
  );

  CREATE TABLE pickerEntries (
    id TEXT PRIMARY KEY,
    createdAt INTEGER NOT NULL,
    result TEXT NOT NULL,
    options TEXT NOT NULL
  );
  CREATE TABLE paletteColors (
    id TEXT PRIMARY KEY,
    hex TEXT NOT NULL,
    name TEXT,
    sortOrder INTEGER NOT NULL
  );
  `;
