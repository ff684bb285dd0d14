import type { Findable, Finder } from '@/lib/home/find';

export const findCountdowns: Finder = (db) =>
  db.getAllAsync<Findable>("SELECT id, title, '' AS text FROM countdowns ORDER BY createdAt DESC");
