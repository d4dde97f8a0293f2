/** Rejects an empty string and one of only whitespace, which the server trims. */
export const REQUIRED_TEXT = { required: true, pattern: /\S/ };

/** Allows surrounding whitespace, which keyboards add after a suggestion. */
export const EMAIL_PATTERN = /^\s*[^\s@]+@[^\s@]+\.[^\s@]{2,}\s*$/;
