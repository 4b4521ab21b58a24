import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { sendCode, updateSubscription, verifyCode } from '../../../src/api/account';
import { createApiClient } from '../../../src/api/apiClient';
import { createServerStore } from '../../../src/api/serverStore';
import { fakeMultipartForms } from '../../fakes/fakeMultipartForms';
import { createUniqueEmail, listMailedCodes } from './account';
import { apiUrl } from './servers';

const HOUR_MS = 3_600_000;
const transport = { baseUrl: apiUrl, httpAdapter: 'http' };

/** Creates a subscribed account on the development server, and returns its store. */
export async function createSubscriberStore() {
  const token = await signIn(createUniqueEmail());
  const client = createApiClient(transport, { readToken: async () => token });
  await updateSubscription(client, { signedTransaction: createFakeTransaction() });
  return createServerStore(client, fakeMultipartForms);
}

async function signIn(email: string) {
  const client = createApiClient(transport);
  await sendCode(client, { email });
  await expect.poll(() => listMailedCodes(email)).toHaveLength(1);
  const { token } = await verifyCode(client, { email, code: listMailedCodes(email)[0] });
  return token;
}

function createFakeTransaction() {
  const transaction = {
    originalTransactionId: randomUUID(),
    productId: 'errata.plus.yearly',
    signedDate: Date.now(),
    expiresDate: Date.now() + HOUR_MS,
  };
  return `dev.${Buffer.from(JSON.stringify(transaction)).toString('base64url')}`;
}
