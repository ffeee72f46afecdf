export const KM_PER_MILE = 1.609344;
export const METERS_PER_FOOT = 0.3048;
export const PSI_PER_BAR = 14.503773773;
// Distances are odometer differences, so 300 km can arrive as 299.9999999.
export const DISTANCE_TOLERANCE_KM = 1e-6;

export const convertCelsiusToFahrenheit = celsius => (celsius * 9) / 5 + 32;
export const convertFahrenheitToCelsius = fahrenheit =>
  ((fahrenheit - 32) * 5) / 9;
