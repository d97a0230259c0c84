// CommonJS, so that Node rather than Jest loads the server's TypeScript.
module.exports = async () => {
  const { startTestPostgres } = await import('./database.js');
  globalThis.stopTestPostgres = await startTestPostgres();
};
