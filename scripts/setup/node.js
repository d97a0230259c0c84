import { dirname, join } from 'node:path';
import { fetchTool, toolchain } from './fetch-tool.js';
import { fail, putFirstOnPath } from './run.js';

const major = 24;
const platform = `${process.platform}-${process.arch}`;

const node = {
  name: `Node ${major}`,
  program: 'node',
  conda: `nodejs=${major}`,
  npm: {
    name: platform === 'darwin-arm64' ? `node-bin-${platform}` : `node-${platform}`,
    version: major,
    bin: 'bin',
  },
};

/** From here on, `node` in a command is new enough. */
export async function useNode() {
  if (process.platform === 'win32') fail('This needs Linux or macOS. On Windows, use WSL.');
  const isNewEnough = parseInt(process.versions.node) >= major;
  putFirstOnPath(
    isNewEnough ? dirname(process.execPath) : await fetchTool(node, join(toolchain, 'node')),
  );
  // Spares each later start from stripping types and compiling again.
  process.env.NODE_COMPILE_CACHE ??= join(toolchain, 'compiled');
}
