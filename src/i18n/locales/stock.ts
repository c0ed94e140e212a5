export const en = {
  title: 'Stock',
  hint: 'The balance of each item',
  search: 'Find an item or SKU',
  inStock: 'In stock',
  balance: 'Balance',
  belowZero: 'Below zero',
  movementCount_one: '{{count, number}} movement',
  movementCount_other: '{{count, number}} movements',
  negativeCount_one: '{{count, number}} item is below zero. A delivery may be missing.',
  negativeCount_other: '{{count, number}} items are below zero. A delivery may be missing.',
  negativeHint: 'More went out than came in. Check whether a delivery is missing.',
  empty: {
    title: 'No stock yet',
    message: 'Add an entry of the kind “Item movement”, and its item appears here.',
  },
  noMatches: { title: 'No items match', message: 'Try another name or SKU.' },
};

export const es: typeof en = {
  title: 'Existencias',
  hint: 'El saldo de cada artículo',
  search: 'Busca un artículo o SKU',
  inStock: 'En existencia',
  balance: 'Saldo',
  belowZero: 'En negativo',
  movementCount_one: '{{count, number}} movimiento',
  movementCount_other: '{{count, number}} movimientos',
  negativeCount_one: '{{count, number}} artículo está en negativo. Puede que falte una entrada.',
  negativeCount_other:
    '{{count, number}} artículos están en negativo. Puede que falte una entrada.',
  negativeHint: 'Ha salido más de lo que entró. Comprueba si falta anotar una entrada.',
  empty: {
    title: 'Aún no hay existencias',
    message: 'Añade un registro de tipo «Movimiento» y su artículo aparecerá aquí.',
  },
  noMatches: { title: 'Ningún artículo coincide', message: 'Prueba con otro nombre o SKU.' },
};
