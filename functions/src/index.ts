import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import * as log from 'firebase-functions/logger';
import { defineSecret, defineString } from 'firebase-functions/params';

import { requireSettings } from '@domain/settings';

import { createFunctions } from './createFunctions';
import { smtpSender } from './mail/smtp';
import type { Server } from './server';
import { Store } from './store/store';

const region = defineString('REGION', { default: 'us-central1' });
const mailFrom = defineString('MAIL_FROM');
const smtpUrl = defineSecret('SMTP_URL');
const hashKey = defineSecret('HASH_KEY');

const app = initializeApp();

function buildServer(): Server {
  const settings = requireSettings({
    MAIL_FROM: mailFrom.value(),
    SMTP_URL: smtpUrl.value(),
    HASH_KEY: hashKey.value(),
  });
  return {
    store: new Store(getFirestore(app)),
    auth: getAuth(app),
    mail: smtpSender(settings.SMTP_URL, settings.MAIL_FROM),
    log,
    hashKey: settings.HASH_KEY,
    now: Date.now,
  };
}

let server: Server | undefined;

// Assigned whole, which keeps the functions' names flat.
module.exports = createFunctions(() => (server ??= buildServer()), {
  region,
  // Each instance takes 80 calls at once. This bounds the bill, and the quota that a deploy claims.
  maxInstances: 10,
  secrets: [smtpUrl, hashKey],
});
