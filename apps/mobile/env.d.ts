/** Expo inlines these variables at build time. */
declare const process: { env: Partial<Record<`EXPO_PUBLIC_${string}`, string>> };
