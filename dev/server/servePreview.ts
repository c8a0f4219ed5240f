import { createServer } from 'node:http';

import createStaticHandler from 'sirv';

import { runCommand, runMain } from '../../scripts/processes';
import { LOOPBACK_HOST, PREVIEW_PORT } from '../emulatorSettings';

// Serves a static web export of the dev entry to the acceptance tests and the screenshots.
runMain(async () => {
  await runCommand('expo', ['export', '--platform', 'web', '--no-minify', '--output-dir', 'dist'], {
    cwd: 'dev',
  });
  createServer(createStaticHandler('dev/dist', { dotfiles: true })).listen(PREVIEW_PORT, LOOPBACK_HOST);
});
