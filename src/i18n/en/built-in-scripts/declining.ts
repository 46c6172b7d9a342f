import type { BuiltInScriptText } from "@/types/scripts";

export const decliningScripts: BuiltInScriptText[] = [
  {
    id: "i-need-space",
    isFree: true,
    title: "I need space",
    note: "To begin no contact with one clear message.",
    body: "I've decided to take time with no contact so I can heal. Please don't call or message me. I won't be replying, and I wanted you to hear that from me.",
  },
  {
    id: "late-night-message",
    title: "The late-night “I miss you”",
    note: "For an ex who writes after midnight. It can wait for morning.",
    body: "I saw your message. Hearing from you late at night makes it harder for me to move forward, so I'm not going to pick this conversation up. Please don't send more like it.",
  },
  {
    id: "not-friends-yet",
    title: "I can't be friends right now",
    note: "When they want to go straight to friendship.",
    body: "I understand why you'd like to stay friends. I can't do that and get over this at the same time, so my answer is no. If that ever changes, I'll be the one to reach out.",
  },
  {
    id: "one-last-talk",
    title: "No last meeting",
    note: "When they ask to meet for closure.",
    body: "I'm not going to meet up. I've said what I needed to say, and I don't think another conversation would help me. I hope you find your own way to close this.",
  },
  {
    id: "another-chance",
    title: "I'm not trying again",
    note: "When they ask for another chance.",
    body: "I've heard what you're asking, and my answer is no. I don't want to get back together. Please take this as final and don't ask again.",
  },
  {
    id: "birthday-message",
    title: "A birthday or holiday message",
    note: "When a special date becomes a reason to write.",
    body: "Thank you for the good wishes. I'm still keeping my distance, and that includes birthdays and holidays. I won't be replying after this.",
  },
  {
    id: "social-media",
    title: "Stepping back online",
    note: "When likes and story replies keep the contact going.",
    body: "Likes and story replies still feel like contact to me, so I'm disconnecting from you on social media. Please don't reach me there or through other accounts.",
  },
  {
    id: "practical-matters-only",
    title: "Practical matters only",
    note: "When you share children, work or bills and can't cut contact.",
    body: "From now on I'll only reply about the practical things we still share, and I'd like to keep that in writing. I won't be discussing our relationship or my personal life.",
  },
];
