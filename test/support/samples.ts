import { disk } from './native/sqlite';

/** A little of everything that Home shows or searches, stored behind the app's back. */
export function storeSamples() {
  disk.rows(`
    INSERT INTO notes (id, updatedAt, body) VALUES
      ('n', 1, 'Banana bread' || char(10) || 'Mash, mix and bake at 350 F for an hour. Serve with crème brûlée.');
    INSERT INTO lists (id, title, kind, pinned, archived, createdAt, updatedAt) VALUES
      ('shop', 'Weekly shop', 'shopping', 1, 0, 1, 1), ('bag', 'Gym bag', 'packing', 0, 0, 2, 2);
    INSERT INTO listItems (id, listId, text, checked, sortOrder) VALUES
      ('a', 'shop', 'Milk', 1, 1), ('b', 'shop', 'Jalapeños', 0, 2), ('c', 'shop', 'Rice', 0, 3);
    INSERT INTO countdowns (id, title, date, category, repeatsYearly, createdAt) VALUES
      ('past', 'Exam', '2027-01-05', 'other', 0, 1), ('trip', 'Trip to Zürich', '2027-02-10', 'trip', 0, 2);
    INSERT INTO clockZones (id, ianaZone, label, sortOrder) VALUES ('z', 'Asia/Tokyo', 'Tokyo', 1);
    INSERT INTO currencyRates (code, perEuro, rateDate) VALUES ('EUR', '1', '2026-05-28'), ('USD', '1.25', '2026-05-28');
    INSERT INTO stopwatchRuns (id, name, startedAt, totalMs, paceUnit, lapCount) VALUES
      ('r', 'Zürich 5 km', 1, 577600, 'km', 8);
  `);
}
