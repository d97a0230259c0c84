export { startTestPostgres as default } from '../../apps/server/test/database.js';
