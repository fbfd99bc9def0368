// Runs the development server on an emptied database, for the browser tests.
import { dropDatabase, replaceDatabaseName } from './database.js';
import { devEnvironment } from './environment.js';

const { DATABASE_URL, PORT } = devEnvironment;
devEnvironment.DATABASE_URL = replaceDatabaseName(DATABASE_URL, `sorrel_e2e_${PORT}`);
await dropDatabase(devEnvironment.DATABASE_URL);
await import('./index.js');
