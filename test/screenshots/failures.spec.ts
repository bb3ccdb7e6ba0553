import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';

import { LOOPBACK, PROJECT_ID } from '../../dev/addresses';
import { book } from '../../dev/sandbox/Condo';
import { currentPorts } from '../../dev/stack/ports';
import { expect, test } from '../e2e/support/fixtures';
import { startingWith } from '../e2e/support/Phone';
import { at } from '../support/time';

async function loadRules(rules: string) {
  const firestore = { host: LOOPBACK, port: currentPorts().firestore, rules };
  const environment = await initializeTestEnvironment({ projectId: PROJECT_ID, firestore });
  await environment.cleanup();
}

/** Makes every listener on `collections` fail, and no other. */
const denyReads = (...collections: string[]) =>
  loadRules(`rules_version = '2';
    service cloud.firestore {
      match /databases/{database}/documents/{collection}/{id} {
        allow read: if !(collection in ${JSON.stringify(collections)});
      }
    }`);

async function captureFailure(phone, name: string) {
  await expect(phone.text(phone.t('common.loadFailed')).first()).toBeVisible();
  await phone.capture(`${name}-failed`);
}

test.afterEach(() => loadRules(readFileSync('firestore.rules', 'utf8')));

test('member screens whose data fails to load', async ({ phone, building }) => {
  const { t } = phone;
  await book(building.bruno, building.c1, at('14:15'), 120);
  await book(building.condo.admin, building.c2, at('14:15'), 120);
  await denyReads('reservations', 'notifications', 'queueEntries');
  await phone.launchAs(building.ana, building.condoId);

  await phone.button(startingWith(t('availability.joinQueue'))).click();
  await captureFailure(phone, 'queue');
  await phone.button(t('common.back')).click();
  for (const tab of ['Reservations', 'History']) {
    await phone.tab(t(`common.tab.${tab}`)).click();
    await captureFailure(phone, tab.toLowerCase());
  }
  await phone.button(startingWith(t('common.inbox'))).click();
  await captureFailure(phone, 'inbox');
});

test('administrator screens whose data fails to load', async ({ phone, building }) => {
  await denyReads('reservations', 'occupancy');
  await phone.launchAs(building.condo.admin, building.condoId, 'manage');
  await captureFailure(phone, 'overview');
  await phone.tab(phone.t('common.tab.Schedule')).click();
  await captureFailure(phone, 'schedule');
});

test('the picker when memberships fail to load', async ({ phone, building }) => {
  await denyReads('memberships');
  await phone.launchAs(building.ana);
  await captureFailure(phone, 'picker');
});
