/** The regions of Uzbekistan (ISO 3166-2:UZ), each with the coordinates of its capital. */
export const REGION_COORDINATES = {
  'UZ-AN': { latitude: 40.78206, longitude: 72.34424 },
  'UZ-BU': { latitude: 39.77472, longitude: 64.42861 },
  'UZ-FA': { latitude: 40.38421, longitude: 71.78432 },
  'UZ-JI': { latitude: 40.11583, longitude: 67.84222 },
  'UZ-NG': { latitude: 40.9983, longitude: 71.67257 },
  'UZ-NW': { latitude: 40.08444, longitude: 65.37917 },
  'UZ-QA': { latitude: 38.86056, longitude: 65.78905 },
  'UZ-QR': { latitude: 42.45306, longitude: 59.61028 },
  'UZ-SA': { latitude: 39.65417, longitude: 66.95972 },
  'UZ-SI': { latitude: 40.48972, longitude: 68.78417 },
  'UZ-SU': { latitude: 37.22417, longitude: 67.27833 },
  'UZ-TK': { latitude: 41.26465, longitude: 69.21627 },
  'UZ-TO': { latitude: 41.0321, longitude: 69.36253 },
  'UZ-XO': { latitude: 41.55, longitude: 60.63333 },
} as const;

export type RegionCode = keyof typeof REGION_COORDINATES;

export const REGION_CODES = Object.keys(REGION_COORDINATES) as RegionCode[];
