import type { AxiosInstance } from 'axios';

import type { Schemas } from './schemas';

export async function sendCode(
  client: AxiosInstance,
  body: Schemas['SendCodeRequest'],
): Promise<Schemas['SentCode']> {
  return (await client.post('/auth/code', body)).data;
}

export async function verifyCode(
  client: AxiosInstance,
  body: Schemas['VerifyCodeRequest'],
): Promise<Schemas['SessionToken']> {
  return (await client.post('/auth/verify', body)).data;
}

export async function deleteSession(client: AxiosInstance): Promise<void> {
  await client.delete('/auth/session');
}

export async function getAccount(client: AxiosInstance): Promise<Schemas['Account']> {
  return (await client.get('/account')).data;
}

export async function deleteAccount(client: AxiosInstance): Promise<void> {
  await client.delete('/account');
}

export async function updateSubscription(
  client: AxiosInstance,
  body: Schemas['SubscriptionRequest'],
): Promise<Schemas['Entitlement']> {
  return (await client.put('/subscription', body)).data;
}
