export const DEMO_ADMIN = { name: 'Marcela Solís', email: 'admin@carreta.test' };

export const DEMO_SELLERS = [
  { name: 'Luis Mora', email: 'luis@carreta.test' },
  { name: 'Karla Jiménez', email: 'karla@carreta.test' },
  { name: 'Andrés Vargas', email: 'andres@carreta.test' },
] as const;
