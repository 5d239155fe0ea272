export type LegalDocumentName = 'privacy' | 'rules';

interface LegalDocument {
  summary: string;
  sections: { heading: string; text: string }[];
}

// Update the privacy notice with every migration or service that stores personal data.
const PRIVACY_NOTICE: LegalDocument = {
  summary: 'You can read Swoop without telling us who you are.',
  sections: [
    {
      heading: 'On your phone',
      text: 'Your follows, blocks, saved items, settings, recent searches and the stories you opened are kept on your phone. Searches and followed topics go to our server to fetch matching stories. We keep no history of what you search for or read.',
    },
    {
      heading: 'With an account',
      text: 'We store your e-mail address, display name and, if you set one, a hash of your password. Your follows, blocks, saved items and settings are stored too, so they reach your other devices. Other members never see your e-mail address.',
    },
    {
      heading: 'In the community',
      text: 'Your display name, posts and comments are public. We also store your votes, tags, badges and reports. Others see vote totals and tags, but not who added them.',
    },
    {
      heading: 'Notifications',
      text: "If you turn them on, we store a random identifier for your phone, your blocked topics and sources, and which stories we announced to it. While you're signed in, these are linked to your account.",
    },
    {
      heading: 'Subscriptions',
      text: 'Apple or Google takes the payment, so we never see your card. We check your receipt with them and store its reference and end date.',
    },
    {
      heading: 'Feedback',
      text: "We store your message, linked to your account if you're signed in.",
    },
    {
      heading: 'Your IP address',
      text: 'To limit abuse of sign-in and feedback, we keep hashes of your IP address and of the e-mail address you enter for about a day.',
    },
    {
      heading: 'Publishers and ads',
      text: 'Photos and articles load from their publishers, who see your IP address and may set their own cookies. Collapsed mode loads no photos. Swoop itself has no analytics or advertising trackers.',
    },
    {
      heading: 'Deleting your account',
      text: 'Delete account, in Settings, removes your profile, preferences, votes, badges and saved items. Your posts and comments stay under “deleted user”. Tags, reports, feedback and purchase references stay with no link to you.',
    },
  ],
};

const COMMUNITY_RULES: LegalDocument = {
  summary: 'Argue about the football. Respect the people.',
  sections: [
    {
      heading: 'No abuse',
      text: "Rivalry is welcome. Insults, threats and harassment are not, whether they're aimed at a member, a player or anyone else.",
    },
    {
      heading: 'No hate',
      text: 'Never attack people for their race, nationality, religion, gender, sexuality or disability, and never mock a tragedy.',
    },
    {
      heading: 'No invented news',
      text: "Opinions and guesses are fine. Don't pass them off as reports or fake a quote. Link to your source when you have one.",
    },
    {
      heading: 'No spam',
      text: 'No adverts, betting tips, pirate streams or repeated messages. You can publish 10 posts and 60 comments a day.',
    },
    {
      heading: 'Keep it safe and legal',
      text: "Don't post sexual, violent or illegal content or anyone's private details, and don't pretend to be someone else.",
    },
    {
      heading: 'If you see a problem',
      text: 'Report the post, comment or member from its menu, or block the member. Moderators can hide content, remove tags and suspend members. Hidden content is visible only to its author and to moderators.',
    },
  ],
};

export const LEGAL_DOCUMENTS: Record<LegalDocumentName, LegalDocument> = {
  privacy: PRIVACY_NOTICE,
  rules: COMMUNITY_RULES,
};
