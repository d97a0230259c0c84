// The light runner ignores Jest's time limits, so a test that hangs would hold up the whole run.
import { addEventHandler } from 'jest-circus';

const limited = (work, ms) => () =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`Took over ${ms} ms`)), ms);
    Promise.try(work)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });

addEventHandler(({ name, timeout = 60_000 }, { currentDescribeBlock: block }) => {
  const added = { add_test: block.children, add_hook: block.hooks }[name]?.at(-1);
  if (added?.fn) added.fn = limited(added.fn, timeout);
});
