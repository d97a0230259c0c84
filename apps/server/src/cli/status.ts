import { Command } from 'commander';
import { findConcerns } from '#features/maintenance/index.ts';
import { dataOption, requireData, withServices, type DataOption } from './with-services.ts';

const needsAPerson = 2;

export const status = new Command('status')
  .description(`list what needs a person; exits with ${needsAPerson} if anything does`)
  .addOption(dataOption())
  .action(async (options: DataOption) => {
    requireData(options);
    const concerns = (await withServices(options, findConcerns)).filter(({ count }) => count > 0);
    for (const { title, count, oldest } of concerns) {
      console.log(`${title}: ${count}`);
      for (const { since, what } of oldest) console.log(`  ${since.slice(0, 16)}Z  ${what}`);
      if (count > oldest.length) console.log(`  and ${count - oldest.length} more`);
    }
    if (concerns.length === 0) console.log('Nothing needs attention.');
    else process.exitCode = needsAPerson;
  });
