/** Baby foods, and American Indian and Alaska Native foods. */
export const NICHE_GROUPS = ['0300', '3500'];

/** By USDA food group code. */
export const GROUP_EMOJIS: Record<string, string> = {
  '0100': '🥛',
  '0200': '🌿',
  '0300': '🍼',
  '0400': '🫒',
  '0500': '🍗',
  '0600': '🍲',
  '0700': '🌭',
  '0800': '🥣',
  '0900': '🍏',
  '1000': '🥓',
  '1100': '🥬',
  '1200': '🌰',
  '1300': '🥩',
  '1400': '🥤',
  '1500': '🐟',
  '1600': '🫘',
  '1700': '🍖',
  '1800': '🍞',
  '1900': '🍬',
  '2000': '🌾',
  '2100': '🍔',
  '2500': '🍿',
};
