import { migrateDatabase } from '../../../src/database/migrations';
import { openSqliteConnection } from '../../support/sqliteConnection';
import { TestDevice } from '../support/TestDevice';

/** Returns a device of `user` whose database is the file at `databasePath`. */
export async function openStoredDevice(user, databasePath) {
  const device = new TestDevice(user);
  device.connection = openSqliteConnection(databasePath);
  await migrateDatabase(device.connection);
  device.restart();
  return device;
}
