export const crisisText = {
  screenTitle: "Crisis help",
  title: "You don't have to do this alone",
  advice:
    "A licensed professional can help with feelings this big. If you are in danger or might hurt yourself, call your local emergency services now.",
  disclaimer:
    "Evenfall is a self-help tool. It is not therapy or a medical device, and it doesn't replace care from a licensed professional.",
  abusePrompt: "Afraid of a partner?",
  emergency: "Emergency",
  ambulance: "Ambulance",
  unknownRegion: "Call your local emergency number",
  historyNote: "Calls and texts can stay in your phone's history.",
  change: "Change",
  chooseCountry: "Choose your country",
  otherCountry: "Somewhere else",
  formatChangeCountry: (regionName: string): string => `${regionName}, Change country`,
  formatAudience: (audience: string): string => `For ${audience}`,
  formatCallOrText: (phoneNumber: string): string => `Call or text ${phoneNumber}`,
  formatCall: (target: string): string => `Call ${target}`,
  formatText: (target: string, keyword?: string): string =>
    keyword === undefined ? `Text ${target}` : `Text ${keyword} to ${target}`,
  formatContactFailed: (phoneNumber: string): string =>
    `This device couldn't open that. From any phone, use ${phoneNumber}.`,
} as const;
