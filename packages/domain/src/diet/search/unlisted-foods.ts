/**
 * Correctly spelled foods that the bundled table lacks. They are in the vocabulary, so that they
 * lead to manual entry and are not corrected to another food, as "scone" would be to "cone".
 */
export const UNLISTED_FOOD_WORDS = `bhaji boba brioche chai churro crepe crumpet daal dahl dhal dosa
  farro flapjack gelato gnocchi gyro halloumi idli katsu kebab kombucha korma laksa matcha mochi
  mojito orzo paella pakora paneer panini pasty pierogi prosecco raita samosa satay scone skyr stout
  tapas udon ziti`.split(/\s+/);
