/** Invented products. Their codes are in the range for in-store use, except the UPC-A. */
export const PRODUCTS = [
  {
    code: '2000000000015',
    product_name: 'Seeded oat crackers',
    brands: 'Hillside Bakery',
    serving_quantity: '30',
    nutriments: {
      'energy-kcal_100g': 440,
      energy_100g: 1841,
      carbohydrates_100g: 58,
      proteins_100g: 12,
      fat_100g: 16,
    },
  },
  {
    code: '2000000000022',
    product_name: 'Spinach wrap',
    // Energy in kJ only, beside a misleading unit and a per-serving value.
    nutriments: {
      energy_100g: 1046,
      energy_unit: 'kcal',
      carbohydrates: 24,
      carbohydrates_100g: '40',
    },
  },
  {
    code: '2000000000039',
    product_name: 'Farm shop chutney',
    nutriments: { carbohydrates_100g: 38, fat_100g: '' },
  },
  {
    // The UPC-A form of the UPC-E 04963406.
    code: '0049000006346',
    product_name: 'Ginger fizz',
    serving_quantity: 355,
    nutriments: { 'energy-kcal_100g': 38, carbohydrates_100g: 9.5 },
  },
];

/** A request for this code is answered with 503. */
export const OVERLOADED_CODE = '2000000000503';
