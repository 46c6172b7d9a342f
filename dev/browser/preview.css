/* A phone draws no focus outline on an input. The field's own border shows focus. */
input:focus,
textarea:focus {
  outline: none;
}

/* A multiline input grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}
