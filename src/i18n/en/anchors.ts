export const anchorsText = {
  overline: "Anchors",
  title: "What's true",
  add: "Add",
  random: "Random",
  randomTitle: "Random Anchor",
  another: "Another",
  onlyAnchor: "This is your only anchor so far.",
  detailTitle: "Anchor",
  photo: "Photo",
  imageUnavailable: "This image can't be shown",
  formatSavedOn: (date: string): string => `Saved ${date}`,
  formatUsage: (usedCount: number, limit: number): string =>
    usedCount > limit
      ? `All ${limit} free anchors used`
      : `${usedCount} of ${limit} free anchors used`,
  empty: {
    title: "Add your first anchor",
    message:
      "A friend's kind message, a place you love, a time you got through. Keep it here for the hard moments.",
  },
  form: {
    title: "New anchor",
    choosePhoto: "Photo or screenshot",
    photoHint: "A private copy stays in Evenfall",
    preview: "The photo you chose",
    removePhoto: "Remove photo",
    text: "Text memory",
    textPlaceholder: "Something a friend said, a place you feel at ease, a time you were strong.",
    caption: "Caption",
    captionPlaceholder: "Who, where or when",
    permissionDenied:
      "Evenfall can't open your photos. To allow it, open your phone's settings and turn on Photos for Evenfall. You can still save a text memory.",
  },
  editCaption: "Edit caption",
  openImage: "Zoom into the image",
  zoomIn: "Zoom in",
  zoomOut: "Zoom out",
  zoomHint: "Pinch or double-tap",
  deletion: {
    title: "Delete this anchor?",
    message: "It's removed from Evenfall for good. Your photo library isn't touched.",
  },
} as const;
