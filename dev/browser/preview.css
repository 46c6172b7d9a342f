/* A phone draws no focus outline on an input. The field's own border shows focus. */
input:focus,
textarea:focus {
  outline: none;
}

/* A multiline input grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}

/* A covered or locked screen keeps its layout and takes no focus, as it does on a phone. Under
   display: none, a virtualized list would measure its rows at height 0 and render all of them. */
#root div[style*="display: none"],
#root div[aria-hidden="true"][style*="opacity: 0;"] {
  display: flex !important;
  visibility: hidden;
}
