export const sharingStrings = {
  title: 'Share this trip',
  unpublished: 'This trip was taken down after a report, so its link is closed.',
  privatePrompt: {
    title: 'Switch to unlisted?',
    message:
      'This trip is private. An unlisted trip is open to anyone with its link, but stays out of Explore.',
    confirm: 'Make unlisted and share',
  },
  link: {
    pending: 'Getting your link ready…',
    offline: 'You’re offline. Connect to the internet to get a link to this trip.',
    audiences: {
      unlisted: 'Unlisted: anyone with the link can see it',
      public: 'Public: anyone can see it',
    },
    photosPending: 'Some photos are still to upload. They’ll appear at this link as they arrive.',
    copy: 'Copy link',
    copied: 'Link copied',
  },
  targets: { facebook: 'Facebook', twitter: 'Twitter', email: 'E-mail', system: 'Other apps' },
  emailBody: (tripTitle: string, url: string) => `Here’s my trip, “${tripTitle}”: ${url}`,
  replacement: {
    action: 'Replace link',
    hint: 'Closes the link you’ve shared so far',
    title: 'Replace this link?',
    messages: {
      unlisted:
        'The old link stops working straight away, and the trip leaves everyone’s Saved list. You’ll get a new link to share.',
      public:
        'The old link stops working straight away. The trip stays in Explore and on your web portfolio, with a new link.',
    },
    confirm: 'Replace',
    done: 'Link replaced',
  },
  homeArea: {
    title: 'Hide my home area',
    offer: 'Keep photos taken near home off the maps that other people see.',
    accept: 'Set it up',
    decline: 'No thanks',
    off: {
      title: 'Keep home off the map',
      message:
        'Choose where you live, and we’ll leave an area of at least 1 km around it off the maps that other people see.',
      choicesLabel: 'Where is home?',
    },
    on: {
      title: 'Your home area is hidden',
      message:
        'In all your trips, an area of at least 1 km around your home is left off the maps that other people see.',
      choicesLabel: 'Moved house? Choose a new home',
    },
    note: 'Those photos and the name of their town still show. You see your own maps in full.',
    offline: 'You’re offline. Connect to the internet to change your home area.',
    saving: 'Saving…',
    saved: 'Home area hidden',
    move: {
      title: 'Move your home area?',
      message:
        'Spots near your previous home will appear on the maps of your unlisted and public trips.',
      confirm: 'Move it',
    },
    removal: {
      action: 'Stop hiding my home area',
      title: 'Show your home area?',
      message: 'Spots near your home will appear on the maps of your unlisted and public trips.',
      confirm: 'Stop hiding',
    },
  },
};
