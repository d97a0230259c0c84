import { realpathSync } from 'node:fs';
import { bundleServer } from './build/server.js';
import { buildWebApp } from './build/web-app.js';
import { useDependencies } from './setup/dependencies.js';
import { useNode } from './setup/node.js';
import { fail, root } from './setup/run.js';

// npm would link the global folder to its temporary clone, and then delete the clone.
const { _PACOTE_NO_PREPARE_: fromGit, npm_config_global, npm_config_install_links } = process.env;
if (fromGit && npm_config_global && !npm_config_install_links) {
  fail('To install globally from git, add --install-links.');
}

// npm runs `prepare` to pack and to install from git, but also after each install in a checkout.
const { npm_command, INIT_CWD = root } = process.env;
const isForElsewhere = !`${realpathSync(INIT_CWD)}/`.startsWith(root);

if (['pack', 'publish'].includes(npm_command) || (npm_command === 'install' && isForElsewhere)) {
  // The steps below are ours alone, whatever flags the outer command was given.
  for (const flag of ['dry_run', 'global', 'prefix']) delete process.env[`npm_config_${flag}`];
  await useNode();
  await useDependencies();
  await buildWebApp();
  await bundleServer();
}
