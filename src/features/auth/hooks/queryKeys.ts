export const authKeys = {
  configuredMethods: ['auth', 'configuredMethods'] as const,
  signInMethods: ['auth', 'signInMethods'] as const,
};
