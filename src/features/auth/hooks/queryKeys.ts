export const authKeys = {
  optionalProviders: ['auth', 'optionalProviders'] as const,
  signInMethods: ['auth', 'signInMethods'] as const,
};
