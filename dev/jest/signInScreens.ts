import { fillField, press, screen } from './renderApp';

export async function completeProfileSetup() {
  await fillField('Display name', 'Ana');
  await press('Continue');
}

export async function pressPasskeyOption(name) {
  await press('Use a passkey');
  await press(name);
}

export function findIdleEmailButton() {
  return screen.findByRole('button', { name: 'Continue with e-mail', disabled: false });
}
