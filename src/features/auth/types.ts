import type { ApiSchemas } from '@/lib/api/types';

export type SignInMethod = ApiSchemas['SignInMethodOutput'];
export type AuthProvider = SignInMethod['provider'];
