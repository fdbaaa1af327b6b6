import type { ApiSchemas } from '@/lib/api/types';

export type SignInMethod = ApiSchemas['SignInMethodOutput'];
export type AuthProvider = SignInMethod['provider'];

/** The providers that show a dialog of their own, and that a build or a server can lack. */
export type OptionalProvider = Exclude<AuthProvider, 'email'>;
