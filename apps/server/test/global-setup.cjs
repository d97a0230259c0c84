// CommonJS, so that Node rather than Jest loads the server's TypeScript.
module.exports = async () => {
  // Whichever test first imports Expo's library fixes its address, which must never be the real one.
  process.env.EXPO_BASE_URL = 'http://127.0.0.1:1';
  const { startTestPostgres } = await import('./database.js');
  globalThis.stopTestPostgres = await startTestPostgres();
};
