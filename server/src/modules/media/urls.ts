export const getPhotoUrl = (mediaId: string) => `/media/${mediaId}`;
export const getThumbnailUrl = (mediaId: string) => `${getPhotoUrl(mediaId)}/thumbnail`;
