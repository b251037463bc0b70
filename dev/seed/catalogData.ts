import type { Unit } from '@carreta/domain/models/product';

interface ProductFamily {
  /** Each variant completes the name and has a price without tax. */
  variants: Record<string, number>;
  cabys: string;
  isBasicBasket?: boolean;
  caseSize?: number;
  unit?: Unit;
}

/** By category, then by the start of the products' names. The brands are invented. */
export const CATALOG: Record<string, Record<string, ProductFamily>> = {
  Bebidas: {
    'Agua Volcán': {
      cabys: '2441002020000',
      caseSize: 24,
      variants: { '600 ml': 450, '1 L': 690, '2 L': 1050 },
    },
    Gaseosa: {
      cabys: '2449001000000',
      caseSize: 24,
      variants: {
        'de cola 355 ml': 560,
        'de cola 2 L': 1480,
        'de zarza 355 ml': 540,
        'de naranja 355 ml': 540,
      },
    },
    'Té frío': {
      cabys: '2449002000200',
      caseSize: 12,
      variants: { 'de durazno 500 ml': 690, 'de limón 500 ml': 690, 'blanco 500 ml': 740 },
    },
    Energética: {
      cabys: '2449099000200',
      caseSize: 12,
      variants: { 'Jaguar 250 ml': 880, 'Jaguar 473 ml': 1290 },
    },
  },
  Snacks: {
    Platanitos: {
      cabys: '2149900990400',
      caseSize: 12,
      variants: { 'con limón 85 g': 725, 'con sal 85 g': 725, 'maduros 85 g': 760, 'picantes 180 g': 1350 },
    },
    Yuquitas: { cabys: '2139903029900', caseSize: 12, variants: { '70 g': 650, '150 g': 1190 } },
    'Papas tostadas': {
      cabys: '2139400000200',
      caseSize: 12,
      variants: { '60 g': 590, 'barbacoa 60 g': 620, '200 g': 1590 },
    },
    'Bolitas de queso': { cabys: '2314000990300', variants: { '25 g': 240, '110 g': 820 } },
    Maní: { cabys: '2149500009900', variants: { 'salado 70 g': 480, 'garapiñado 70 g': 510 } },
  },
  'Galletas y dulces': {
    Galleta: {
      cabys: '2342001009900',
      unit: 'pack',
      variants: {
        'de avena 6 pack': 980,
        'de coco 12 pack': 1420,
        'de vainilla 12 pack': 1380,
        'de mantequilla 8 pack': 1150,
      },
    },
    Sorbeto: {
      cabys: '2342002000000',
      unit: 'pack',
      variants: { 'de fresa 12 pack': 1240, 'de chocolate 12 pack': 1290 },
    },
    'Bocadillo de guayaba': { cabys: '2367000000200', variants: { '35 g': 220, '250 g': 1180 } },
    Chicle: {
      cabys: '2367000000100',
      unit: 'box',
      variants: { 'de menta 60 u': 2400, 'de frutas 60 u': 2400 },
    },
  },
  Abarrotes: {
    Café: {
      cabys: '2391102010200',
      isBasicBasket: true,
      variants: { 'Tarrazú 250 g': 2750, 'Tarrazú 500 g': 5200, 'Orosi 250 g': 2390 },
    },
    'Arroz Tempisque': {
      cabys: '2316100000100',
      isBasicBasket: true,
      caseSize: 10,
      variants: { '1 kg': 890, '2 kg': 1720 },
    },
    'Frijoles negros': {
      cabys: '0170102000400',
      isBasicBasket: true,
      variants: { '400 g': 690, '800 g': 1290 },
    },
    'Frijoles rojos': { cabys: '0170102000500', isBasicBasket: true, variants: { '800 g': 1490 } },
    Azúcar: { cabys: '2352001010000', isBasicBasket: true, variants: { '1 kg': 790, '2 kg': 1540 } },
    'Atún con vegetales': {
      cabys: '2124203020200',
      isBasicBasket: true,
      caseSize: 24,
      variants: { '105 g': 740, '230 g': 1460 },
    },
    Pasta: {
      cabys: '2371000000200',
      isBasicBasket: true,
      variants: { 'espagueti 250 g': 520, 'caracolitos 250 g': 520 },
    },
  },
  Lácteos: {
    Queso: { cabys: '2225101010200', isBasicBasket: true, unit: 'kg', variants: { Turrialba: 4200 } },
    Natilla: { cabys: '2223099030200', isBasicBasket: true, variants: { '300 g': 890, '650 g': 1750 } },
    'Leche entera': { cabys: '2211001030000', isBasicBasket: true, caseSize: 12, variants: { '1 L': 960 } },
  },
  Limpieza: {
    'Detergente líquido': { cabys: '3532201050000', variants: { '500 ml': 1390, '1 L': 2490 } },
    'Jabón azul': { cabys: '3532101010200', variants: { 'en barra 250 g': 560 } },
    'Papel higiénico': {
      cabys: '3219301000000',
      isBasicBasket: true,
      unit: 'pack',
      variants: { '4 rollos': 1450, '12 rollos': 3980 },
    },
  },
};
