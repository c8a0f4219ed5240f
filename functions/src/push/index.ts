import { defineBoolean, defineSecret, defineString } from 'firebase-functions/params';

import { getAdminApp } from '../common/database';
import { createApnsSender } from './apnsSender';
import { createFcmSender } from './fcmSender';
import { defineSleepTrigger } from './sleepTrigger';

const apnsPrivateKey = defineSecret('APNS_PRIVATE_KEY');
const apnsKeyId = defineString('APNS_KEY_ID');
const apnsTeamId = defineString('APNS_TEAM_ID');
const usesApnsSandbox = defineBoolean('APNS_SANDBOX', { default: false });

export const notifyCaregivers = defineSleepTrigger(
  {
    android: createFcmSender(getAdminApp),
    ios: createApnsSender(() => ({
      token: { key: apnsPrivateKey.value(), keyId: apnsKeyId.value(), teamId: apnsTeamId.value() },
      production: !usesApnsSandbox.value(),
    })),
  },
  { secrets: [apnsPrivateKey] },
);
