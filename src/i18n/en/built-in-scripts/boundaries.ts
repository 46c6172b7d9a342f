import type { BuiltInScriptText } from "@/types/scripts";

export const boundaryScripts: BuiltInScriptText[] = [
  {
    id: "not-tonight",
    isFree: true,
    title: "Not by text, not tonight",
    note: "When a late argument is getting worse by the message.",
    body: "I want to give this proper attention, and I can't do that by text when I'm this tired. I'm putting my phone away for the night. Let's pick it up tomorrow.",
  },
  {
    id: "last-minute-plans",
    title: "I need more notice",
    note: "When invitations only come at the last minute.",
    body: "I'd like to see you, and last-minute plans don't work for me. I'm going to pass this time. If you want to choose a day in advance, I'm up for that.",
  },
  {
    id: "name-calling",
    title: "Not while I'm being insulted",
    note: "When a disagreement turns into put-downs.",
    body: "I'm willing to talk about what's wrong. I'm not willing to be insulted while we do it. I'm stepping away now, and I'll come back to this when we can both speak with respect.",
  },
  {
    id: "phone-privacy",
    title: "My phone stays private",
    note: "When you're asked for passwords or your location.",
    body: "I keep my phone, passwords and location private, in any relationship. If something is worrying you, I'm open to talking about it directly.",
  },
  {
    id: "mutual-friends",
    title: "No updates, please",
    note: "For a mutual friend who keeps passing on news.",
    body: "I'm really glad we're friends, and you don't have to pick a side. For now, please don't tell me what my ex is up to, or pass along news about me. It helps more than you'd think.",
  },
  {
    id: "collecting-belongings",
    title: "Collecting my things",
    note: "To get belongings back without reopening everything.",
    body: "I'd like to get my things back this week. Could you put them in a box and tell me a time when a friend can pick it up? They'll bring anything of yours. I'd like to keep this to the handover.",
  },
  {
    id: "slower-pace",
    title: "I want to slow down",
    note: "When physical closeness is moving faster than you want.",
    body: "I like spending time with you, and the physical side is moving faster than I want. I'm going to take it more slowly. I'll let you know if and when that changes.",
  },
  {
    id: "time-with-friends",
    title: "Time with my own people",
    note: "When you're expected to drop plans or keep checking in.",
    body: "Time with my friends and family is important to me, and I'm keeping my plans. I won't be on my phone much while I'm with them. I'll be in touch afterward.",
  },
];
