import type { BuiltInScriptText } from "@/types/scripts";

export const endingScripts: BuiltInScriptText[] = [
  {
    id: "undefined-situationship",
    title: "We want different things",
    note: "For a situationship that won't be defined.",
    body: "I've liked our time together, and I've realized I want a committed relationship. That doesn't seem to be where this is going, so I'm ending it here. I wish you well.",
  },
  {
    id: "after-a-few-dates",
    title: "After a few dates",
    note: "When it's early and you'd rather not disappear.",
    body: "Thank you for the last few dates. I didn't feel the connection I'm looking for, and I'd rather tell you than go quiet. Take care of yourself.",
  },
  {
    id: "long-relationship",
    title: "After a long time together",
    note: "When you've talked it over and your mind is made up.",
    body: "I've thought about this for a long time, and I'm ending our relationship. What we had mattered to me, and this is hard to write. My decision is made. We can sort out the practical things in a few days.",
  },
  {
    id: "on-and-off",
    title: "Not another round",
    note: "For a relationship that keeps ending and restarting.",
    body: "We've tried again more than once, and we keep arriving at the same place. I don't want to go through it again. This time I'm ending it for good, and I hope we both find something steadier.",
  },
  {
    id: "after-silence",
    title: "Closing it myself",
    note: "When they went silent and you want to stop waiting.",
    body: "I haven't heard from you in a while, so I'm treating this as over. I would have liked a conversation, and I'm going to move on without one. You don't need to reply.",
  },
  {
    id: "broken-trust",
    title: "I can't rebuild this",
    note: "After cheating or a lie that you can't get past.",
    body: "I've taken time with what happened, and I can't get back to trusting you. I don't want a relationship without that, so I'm ending ours. I won't be going over the details again.",
  },
  {
    id: "long-distance",
    title: "The distance is too much",
    note: "For long distance with no end in sight.",
    body: "I care about you, and living this far apart with no end date isn't working for me anymore. I need someone I can share ordinary days with. I'm sad to say it, but I'm ending our relationship.",
  },
  {
    id: "casual-with-feelings",
    title: "Casual stopped working",
    note: "When a no-strings arrangement has started to hurt.",
    body: "I know we agreed to keep this casual. My feelings have changed, and carrying on as if they haven't is hurting me. I'm going to stop seeing you. Thank you for the good parts.",
  },
];
