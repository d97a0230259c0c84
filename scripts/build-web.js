import { buildWebApp } from './build/web-app.js';

await buildWebApp();
