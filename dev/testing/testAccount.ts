import createClient, { type Client } from 'openapi-fetch';

import type { paths } from '@/lib/api/schema.generated';
import type { ApiSchemas } from '@/lib/api/types';

import type { ServerAddresses } from './isolatedServer';

export type TestAccount = ApiSchemas['SignInOutput'] & {
  email: string;
  api: Client<paths>;
};

export function generateEmail(): string {
  return `${crypto.randomUUID()}@example.com`;
}

/** Returns the latest sign-in code that the fake inbox received for `email`. */
export async function readSignInCode(server: ServerAddresses, email: string): Promise<string> {
  const response = await fetch(`${server.fakesUrl}/messages?to=${encodeURIComponent(email)}`);
  const [message] = (await response.json()) as { text: string }[];
  const code = message?.text.match(/\d{6}/)?.[0];
  if (!code) throw new Error(`the fake inbox holds no sign-in code for ${email}`);
  return code;
}

/** Signs in through the real e-mail routes, and completes Profile setup for a new account. */
export async function signInTestAccount(
  server: ServerAddresses,
  { email = generateEmail(), displayName = 'Test Traveller' } = {},
): Promise<TestAccount> {
  const visitor = createClient<paths>({ baseUrl: server.apiUrl });
  await visitor.POST('/auth/email/request', { body: { email } });
  const code = await readSignInCode(server, email);
  const { data, error } = await visitor.POST('/auth/email/verify', { body: { email, code } });
  if (!data) throw new Error(`sign-in failed: ${error.message}`);

  const headers = { Authorization: `Bearer ${data.token}` };
  const api = createClient<paths>({ baseUrl: server.apiUrl, headers });
  if (data.user.displayName) return { ...data, email, api };
  const profile = await api.PATCH('/me', { body: { displayName } });
  if (!profile.data) throw new Error(`profile setup failed: ${profile.error.message}`);
  return { token: data.token, user: profile.data, email, api };
}
