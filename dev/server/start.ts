import { networkInterfaces } from 'node:os';

import { withFunctionTriggersDisabled } from '@firebase/rules-unit-testing';

import { runCommand, runMain } from '../../scripts/processes';
import { LOOPBACK_HOST } from '../emulatorSettings';
import { seedSampleFamily } from '../seed/sampleFamily';
import { TEST_LOGINS, TEST_PASSWORD } from '../seed/testLogins';
import { runWithEmulators } from './emulators';
import { selectLanHost } from './host';

const METRO_PORT = '8081';

const isLan = process.argv.includes('--lan');

function printInstructions(host: string) {
  const logins = Object.values(TEST_LOGINS).map(
    ({ email, description }) => `  ${email.padEnd(24)}${description}`,
  );
  const phoneStep = isLan
    ? 'scan the QR code with Expo Go'
    : 'press i or a for a simulator, or use npm run dev:lan';
  console.log(`\nTest logins (password: ${TEST_PASSWORD})\n${logins.join('\n')}`);
  console.log(
    `\nBrowser preview: http://${host}:${METRO_PORT}\nPhone: ${phoneStep}\nCtrl-C stops everything.\n`,
  );
}

runMain(async () => {
  const host = isLan ? selectLanHost(networkInterfaces()) : LOOPBACK_HOST;
  process.env.REACT_NATIVE_PACKAGER_HOSTNAME = host;
  console.log('Starting the Firebase emulators…');

  await runWithEmulators(async (signal) => {
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    await withFunctionTriggersDisabled(() => seedSampleFamily(Date.now(), timeZone));
    printInstructions(host);
    try {
      await runCommand('expo', ['start', '--port', METRO_PORT, isLan ? '--lan' : '--localhost'], {
        cwd: 'dev',
        signal,
      });
    } catch (error) {
      if (!signal.aborted) throw error;
    }
  }, host);
});
