import { loadDatabaseUrl } from '../src/config.ts';
import { dropTemporaryDatabases } from './databases.ts';

await dropTemporaryDatabases(loadDatabaseUrl(process.env));
