export const DEMO_ADMIN = { name: 'Marcela Solís', email: 'admin@carreta.test' };

export const DEMO_SELLERS = [
  { name: 'Luis Mora', email: 'luis@carreta.test', truck: { name: 'Camión 1', plate: 'CL 284913' } },
  { name: 'Karla Jiménez', email: 'karla@carreta.test', truck: { name: 'Camión 2', plate: 'CL 301277' } },
  { name: 'Andrés Vargas', email: 'andres@carreta.test', truck: { name: 'Camión 3', plate: 'CL 199054' } },
] as const;
