// swr never cancels its timers, such as the wait before a retry, which doubles up to many minutes.
// On a phone they end with the app. Here they would keep Jest from exiting.
const started = [];
const { setTimeout } = globalThis;

globalThis.setTimeout = (...args) => {
  const timer = setTimeout(...args);
  started.push(timer);
  return timer;
};

afterAll(() => started.forEach((timer) => clearTimeout(timer)));
