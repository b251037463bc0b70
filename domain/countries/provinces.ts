const COSTA_RICA_PROVINCES = [
  'San José',
  'Alajuela',
  'Cartago',
  'Heredia',
  'Guanacaste',
  'Puntarenas',
  'Limón',
];

/** The first digit of a Costa Rican postal code is the province's number. */
export function findProvinceName(postalCode: string): string | undefined {
  return COSTA_RICA_PROVINCES[Number(postalCode.charAt(0)) - 1];
}
