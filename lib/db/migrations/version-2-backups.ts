export const backupsPart = `
  ALTER TABLE settings ADD COLUMN lastBackupAt INTEGER;
  ALTER TABLE settings ADD COLUMN backupHintSeen INTEGER NOT NULL DEFAULT 0;
  UPDATE settings SET defaultTo = iif(defaultFrom = 'USD', 'EUR', 'USD') WHERE defaultFrom = defaultTo;
`;
