export const accountStrings = {
  setup: {
    title: 'Welcome aboard',
    message: 'Your name appears on the trips that you choose to share.',
  },
  nameLabel: 'Display name',
  nameRequired: 'Enter a name.',
};
