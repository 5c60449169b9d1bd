import { openDatabase } from './storageDatabase';

// The browser loads a database in another process, which for a large library takes tens of
// milliseconds. Imported first, this module overlaps that with the evaluation of the bundle.
openDatabase().then(
  (database) => database.close(),
  // The storage meets the same error, and reports it.
  () => undefined,
);
