/** `value` is JSON. `follows` names the default in Settings whose change removes the row. */
export const keptPart = `
  CREATE TABLE keptValues (
    toolId TEXT NOT NULL,
    name TEXT NOT NULL,
    follows TEXT,
    value TEXT NOT NULL,
    PRIMARY KEY (toolId, name)
  );
`;
