/** Refuses an empty text and one of only spaces, which the server trims. */
export const REQUIRED_TEXT = { required: true, pattern: /\S/ };
