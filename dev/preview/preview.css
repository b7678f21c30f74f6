/* Matches the phone: Korean wraps at spaces, and fields draw their own focus border. */
body {
  word-break: keep-all;
}
input,
textarea {
  outline: none;
}
textarea {
  field-sizing: content;
}
