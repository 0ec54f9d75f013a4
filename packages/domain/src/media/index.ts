/** The longer edge of a stored photo. */
export const MAX_PHOTO_EDGE_PX = 1600;
