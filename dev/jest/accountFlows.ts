import { fireEvent } from '@testing-library/react-native';

import type { FakeAdapters } from '../fakes/createFakeAdapters';
import { buildServerResponse } from '../testing/syncSimulation/networkFaults';
import { readSignInCode } from '../testing/testAccount';
import { fillField, press, screen } from './renderApp';
import { testServer } from './testPhone';

/** Submits `email` on the e-mail screen, and returns the code that it receives. */
export async function requestCode(email: string) {
  await fillField('E-mail address', email);
  await press('Send code');
  await screen.findByText('Check your inbox');
  return readSignInCode(testServer, email.trim().toLowerCase());
}

/** Sends one change event, as autofill does: the screen can close before a paste has ended. */
export async function enterCode(code: string) {
  fireEvent.changeText(await screen.findByLabelText('Six-digit code'), code);
}

export async function signInByEmail(email: string) {
  await press('Continue with e-mail');
  await enterCode(await requestCode(email));
}

/** Starts on Settings, and ends on Sign in. */
export async function signOut() {
  await press('Sign out');
  await screen.findByText('Sign out?');
  await press('Sign out');
  await screen.findByText('Continue with e-mail');
}

/** Replaces the status and the JSON body of the server's responses for `path`. */
export function replaceResponse(phone: FakeAdapters, path: string, body: object, status = 200) {
  phone.connectivity.setInterceptor(async (request, forward) => {
    if (!request.url.endsWith(path)) return forward();
    return buildServerResponse(status, body);
  });
}
