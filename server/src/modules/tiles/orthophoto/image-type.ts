const SIGNATURES = [
  { type: 'image/jpeg', header: Buffer.from('ffd8ff', 'hex'), trailer: Buffer.from('ffd9', 'hex') },
  { type: 'image/png', header: Buffer.from('89504e47', 'hex'), trailer: Buffer.from('IEND') },
];
const TRAILER_SEARCH_BYTES = 32;

/** Returns undefined for an error page and for a truncated image. */
export function getImageType(body: Buffer) {
  return SIGNATURES.find(
    ({ header, trailer }) =>
      body.subarray(0, header.length).equals(header) &&
      body.subarray(-TRAILER_SEARCH_BYTES).includes(trailer),
  )?.type;
}
