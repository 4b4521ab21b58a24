export const LEGAL_DOCUMENTS = {
  terms: {
    title: 'Terms',
    sections: [
      {
        heading: 'Errata Plus',
        text: 'Plus adds AI analysis, weak-point summaries, the knowledge graph, export and sync. Analyses and summaries share a limit of 50 requests a day.',
      },
      {
        heading: 'Payment and renewal',
        text: 'Your Apple Account is charged when you confirm the purchase. The plan renews each month or year unless you cancel at least 24 hours before it ends. You can cancel in your App Store subscriptions, and Apple handles refunds.',
      },
      {
        heading: 'When it ends',
        text: 'Your notebook stays on your device. You can still read your analyses, summaries and graph. New AI requests, export and sync stop.',
      },
      {
        heading: 'AI can be wrong',
        text: 'Check a solution against your textbook or with your teacher before you rely on it.',
      },
      {
        heading: 'License',
        text: 'What you put in your notebook is yours. On iPhone and iPad, Apple’s standard Licensed Application End User License Agreement applies to the app.',
      },
    ],
  },
  privacy: {
    title: 'Privacy',
    sections: [
      {
        heading: 'Your notebook',
        text: 'Mistakes, photos and reviews are stored on your device, and text is recognized there too. Errata has no ads.',
      },
      {
        heading: 'AI requests',
        text: 'An analysis sends the problem text, both answers, the subject and the error type through our server to an AI service. A summary sends your language and your weakest topics and tags with their scores. Photos and notes are never sent to the AI, and our server doesn’t store the text of a request.',
      },
      {
        heading: 'Your account',
        text: 'If you sign in, we store your email address, the status of your subscription and the number of AI requests you made today. We never see your payment details.',
      },
      {
        heading: 'Sync',
        text: 'Sync is off until you turn it on. It copies your notebook, photos included, to your iCloud or to your Errata account.',
      },
      {
        heading: 'Crash reports',
        text: 'When something breaks, a report goes to Bugsnag with technical details about the app and device, and your account ID if you’re signed in. Bugsnag also counts app launches. It receives no notebook text or photos.',
      },
      {
        heading: 'Deleting your data',
        text: 'In Settings, “Delete all data” erases your notebook. Deleting your account removes your email address and synced files from our server. We keep the App Store’s record of a purchase, unlinked from your account, to prevent fraud.',
      },
    ],
  },
};
