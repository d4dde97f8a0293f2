export const getPhotoUrl = (mediaId: string) => `/media/${mediaId}`;
export const getThumbnailUrl = (mediaId: string) => `${getPhotoUrl(mediaId)}/thumbnail`;

/** Returns the id in the URL of a photo or of its thumbnail. */
export const parseMediaId = (url: string | null) => url?.split('/')[2] ?? null;
