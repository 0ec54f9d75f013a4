// The browser tests serve the exported app from the API's own origin.
export const API_URL = process.env.EXPO_PUBLIC_API_URL ?? location.origin;
