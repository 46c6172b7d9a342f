import type { BuiltInScriptText } from "@/types/scripts";

// Each script names one action of the sender's own, and none apologizes for having needs.
export const apologyScripts: BuiltInScriptText[] = [
  {
    id: "flood-of-texts",
    title: "For the flood of texts",
    note: "After sending many messages before they could answer.",
    body: "I'm sorry I sent so many messages in a row. That was a lot to come back to. Next time I'll send one and give you time to answer. You don't need to reply to them.",
  },
  {
    id: "an-accusation",
    title: "For accusing you",
    note: "When you stated a worry as if it were a fact.",
    body: "I accused you before I'd asked you anything, and I'm sorry. That wasn't fair to you. When I'm worried in the future, I'll start with a question.",
  },
  {
    id: "checking-their-phone",
    title: "For looking at your phone",
    note: "After reading something that was private.",
    body: "I looked through your phone without asking. That was your private space, and I'm sorry. I won't do it again, and I understand if you need some time.",
  },
  {
    id: "harsh-words",
    title: "For what I said in anger",
    note: "When you said something meant to sting.",
    body: "I said something cruel when we argued, and I'm sorry. Being upset didn't make it okay. Next time I'll take a break before I get to that point.",
  },
  {
    id: "going-silent",
    title: "For shutting you out",
    note: "After going quiet instead of saying you were hurt.",
    body: "I stopped answering you without saying why, and I'm sorry for leaving you to guess. When I need time to myself, I'll tell you so.",
  },
  {
    id: "threatening-to-leave",
    title: "For threatening to leave",
    note: "When you said it was over to see what they'd do.",
    body: "I threatened to end things when I didn't mean it. That's a painful thing to hear, and I'm sorry. I won't use our relationship to make a point again.",
  },
  {
    id: "ignoring-their-space",
    title: "For not giving you space",
    note: "Once they're back in touch, if you didn't honor a pause.",
    body: "You asked for space and I contacted you anyway. I'm sorry. You were clear about what you needed, and if you ask again, I'll respect it.",
  },
  {
    id: "sharing-something-private",
    title: "For sharing something private",
    note: "After posting or repeating what they told you in confidence.",
    body: "I shared something you'd trusted me with. It wasn't mine to tell, and I'm sorry. I won't share it again. If you want to tell me how it affected you, I'll listen.",
  },
];
