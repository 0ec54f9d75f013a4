export type LmsParameters = [power: number, median: number, variation: number];

/** BMI-for-age LMS parameters from the CDC/NCHS 2000 growth charts, a US government work. */
export const CDC_BMI_TABLE: { ageMonths: number; male: LmsParameters; female: LmsParameters }[] = [
  { ageMonths: 24, male: [-2.011, 16.575, 0.0806], female: [-0.987, 16.423, 0.0855] },
  { ageMonths: 30, male: [-1.668, 16.273, 0.0758], female: [-1.489, 16.035, 0.0812] },
  { ageMonths: 36, male: [-1.431, 16.02, 0.0728], female: [-2.05, 15.722, 0.0787] },
  { ageMonths: 42, male: [-1.427, 15.81, 0.0715], female: [-2.579, 15.482, 0.0779] },
  { ageMonths: 48, male: [-1.684, 15.641, 0.0718], female: [-2.991, 15.31, 0.0786] },
  { ageMonths: 60, male: [-2.579, 15.425, 0.0758], female: [-3.347, 15.154, 0.084] },
  { ageMonths: 72, male: [-3.197, 15.382, 0.0827], female: [-3.236, 15.211, 0.0934] },
  { ageMonths: 84, male: [-3.325, 15.505, 0.0917], female: [-2.94, 15.441, 0.1048] },
  { ageMonths: 96, male: [-3.191, 15.769, 0.1017], female: [-2.629, 15.809, 0.1167] },
  { ageMonths: 108, male: [-2.98, 16.149, 0.1113], female: [-2.37, 16.284, 0.1276] },
  { ageMonths: 120, male: [-2.774, 16.625, 0.1198], female: [-2.178, 16.838, 0.1367] },
  { ageMonths: 132, male: [-2.597, 17.177, 0.1265], female: [-2.049, 17.443, 0.1436] },
  { ageMonths: 144, male: [-2.453, 17.788, 0.1312], female: [-1.977, 18.075, 0.1482] },
  { ageMonths: 156, male: [-2.334, 18.444, 0.1341], female: [-1.955, 18.71, 0.1506] },
  { ageMonths: 168, male: [-2.231, 19.129, 0.1352], female: [-1.975, 19.328, 0.1513] },
  { ageMonths: 180, male: [-2.136, 19.828, 0.1351], female: [-2.032, 19.907, 0.1506] },
  { ageMonths: 192, male: [-2.043, 20.529, 0.1342], female: [-2.115, 20.433, 0.1492] },
  { ageMonths: 204, male: [-1.953, 21.214, 0.1331], female: [-2.212, 20.888, 0.1478] },
  { ageMonths: 216, male: [-1.877, 21.869, 0.1323], female: [-2.301, 21.262, 0.1473] },
];
