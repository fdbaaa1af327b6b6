export const authQueryKeys = {
  optionalProviders: ['auth', 'optionalProviders'] as const,
  signInMethods: ['auth', 'signInMethods'] as const,
};
