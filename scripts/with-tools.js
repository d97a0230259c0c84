// Runs a command with the project's Node, dependencies and PostgreSQL, whatever is installed.
import { setUpCheckout } from './setup/checkout.js';
import { handOver } from './setup/run.js';

await setUpCheckout();
await handOver(process.argv.slice(2));
