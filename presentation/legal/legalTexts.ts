interface LegalText {
  title: string;
  sections: Record<string, string>;
}

export const TERMS: LegalText = {
  title: 'Terms',
  sections: {
    'What Houselights is':
      'Houselights helps you track films and series and find where they stream. It plays nothing itself, and is not tied to any streaming service.',
    'Availability and prices':
      'Where a title streams, and for how much, can change after we last checked. The service’s own word is final. Changing a subscription here does not change it with its provider.',
    'Your account':
      'You must be old enough to hold a Google account where you live. What you write stays yours, and you let us store it and show it to the friends you choose.',
    'Other people':
      'Send nothing that is abusive, unlawful or spam. You can block or report anyone from their profile or their message, and we may close an account that breaks this rule.',
    Premium:
      'Premium is billed by your app store at the price and period shown before you buy, and renews until you cancel it there. Refunds follow the store’s rules. When Premium ends you keep every list, and cannot add past the free limits.',
    Leaving: 'You can export your data or delete your account in Settings at any time.',
  },
};

export const PRIVACY: LegalText = {
  title: 'Privacy Policy',
  sections: {
    'What we keep':
      'From Google: your name, photo and e-mail address. From you: your username, genres, services, country, time zone, library, ratings, notes, lists, subscriptions, friends and recommendations. If you buy Premium, the store’s receipt. We never see your card.',
    'Who sees it':
      'Strangers see your username and nothing else. Friends also see your name, your photo, what you are watching, your watchlist and your named lists. Your ratings, notes, watched titles, subscriptions and e-mail address are shown to nobody. Charts count saved titles without names.',
    'Where it is':
      'On this device, so that it works offline, and in Google’s Firebase. A history file that you import is read on your device: only names, years and ids are sent to be matched. We do not sell your data.',
    'Crash reports':
      'When the app fails, a technical report may go to Sentry. It holds no notes, sign-in tokens or e-mail addresses.',
    'Reports and blocks':
      'When you report someone, we keep both usernames, your reason and the notes that they sent you, so that we can act on it. When you block someone, the notes between you leave both Inboxes. We keep them only so that a report can quote them, until either account is deleted.',
    'Export and deletion':
      'Settings has a free export of everything, and “Delete my account”. Deletion hides you from others at once and erases your data within 30 days.',
  },
};
