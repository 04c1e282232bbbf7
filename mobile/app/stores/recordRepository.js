/**
 * A stored record is the JSON of `{version, data}`. The first version is 1, and `migrations[i]`
 * upgrades `data` from version i + 1 to i + 2. To change a record's shape, append a migration.
 */

export function serializeRecord(data, migrations) {
  return JSON.stringify({ version: migrations.length + 1, data });
}

/** Returns the migrated data, or null if `text` is absent, damaged or from a later release. */
export function parseRecord(text, migrations) {
  try {
    const { version, data } = JSON.parse(text);
    const isSupported = version >= 1 && version <= migrations.length + 1;
    if (!isSupported) return null;
    return migrations.slice(version - 1).reduce((result, migrate) => migrate(result), data) ?? null;
  } catch {
    return null;
  }
}

/** Reads and writes the single record at `key`. */
export function createRecordRepository(storage, { key, migrations = [] }) {
  return {
    load: async () => parseRecord(await storage.getItem(key), migrations),
    save: (data) => storage.setItem(key, serializeRecord(data, migrations)),
    remove: () => storage.removeItem(key),
  };
}
