import type { BuiltInScriptText } from "@/types/scripts";

// Each script makes one request and accepts a no.
export const reassuranceScripts: BuiltInScriptText[] = [
  {
    id: "when-it-goes-quiet",
    isFree: true,
    title: "When it goes quiet",
    note: "When you haven't heard from them and your mind is racing.",
    body: "I've been feeling a bit unsettled since we last talked. Would you be up for a quick hello when you have a moment? If today's too full, I understand.",
  },
  {
    id: "after-an-argument",
    title: "After an argument",
    note: "When it's settled but you still feel shaken.",
    body: "I'm still a little shaken by our argument. I don't want to reopen it. Could you tell me how you're feeling about us now? It's okay if you're not ready to say.",
  },
  {
    id: "reading-the-tone",
    title: "I may be misreading this",
    note: "When a short reply could mean several things.",
    body: "I couldn't tell the tone of your last message, and I'd rather ask than guess. Would you tell me how you meant it? If you'd rather leave it, that's all right.",
  },
  {
    id: "before-a-trip",
    title: "While you're away",
    note: "Before a trip or a busy stretch apart.",
    body: "I hope the time away goes really well. I settle more easily when I know when we'll talk next. Could we pick one time for a call? If that won't fit, it's fine to say so.",
  },
  {
    id: "where-we-stand",
    title: "Where we stand",
    note: "When you want to know what this is to them.",
    body: "I've been enjoying this, and I've started wondering how you see it. Would you be open to talking about that this week? I'd welcome an honest answer, and that includes no.",
  },
  {
    id: "canceled-plans",
    title: "After canceled plans",
    note: "When a cancellation stings more than you expected.",
    body: "I was looking forward to seeing you, so I'm a little disappointed. Would you like to choose another day? If you can't right now, I'll understand.",
  },
  {
    id: "feeling-jealous",
    title: "A wave of jealousy",
    note: "To name the feeling without making an accusation.",
    body: "I felt some jealousy today. I'm not accusing you of anything. Would you be willing to tell me one thing you value about us? It's okay if now isn't a good time.",
  },
  {
    id: "a-hard-day",
    title: "I could use your voice",
    note: "When you want comfort and nothing needs fixing.",
    body: "Today has been heavy, and there's nothing you need to fix. Do you have ten minutes for a call? If not, that's okay. I have other ways to look after myself tonight.",
  },
];
