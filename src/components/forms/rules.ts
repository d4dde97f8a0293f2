/** Rejects an empty string and one of only whitespace, which the server trims. */
export const REQUIRED_TEXT = { required: true, pattern: /\S/ };

/** The server's pattern, with surrounding whitespace, which keyboards add after a suggestion. */
export const EMAIL_PATTERN = /^\s*([\w'+-]+\.)*[\w'+-]*[\w+-]@([a-z\d][a-z\d-]*\.)+[a-z]{2,}\s*$/i;
