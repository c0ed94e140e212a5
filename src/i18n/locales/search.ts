export const en = {
  label: 'Search entries',
  placeholder: 'Notes, items, people…',
  clearText: 'Clear search',
  offline: 'Offline: searching this device only.',
  serverFailed: 'The server didn’t answer, so these results are only from this device.',
  resultCount_one: '{{count, number}} result',
  resultCount_other: '{{count, number}} results',
  report: 'Report',
  start: {
    title: 'Find anything you logged',
    message:
      'Search titles, notes, suppliers, items, people, tags, comments and voice notes in every logbook.',
  },
  noMatches: {
    title: 'No entries match',
    message: 'Check the spelling, or try fewer words or filters.',
  },
  recent: {
    title: 'Recent searches',
    clear: 'Clear recent searches',
  },
  reports: {
    title: 'Reports',
    subtitle: 'PDF, Excel or photos, from any logbook',
  },
  filters: {
    logbook: 'Logbook',
    allLogbooks: 'All logbooks',
    kind: 'Kind',
    anyKind: 'Any kind',
    amountHint: 'Costs and income, in any currency.',
    minimum: 'Minimum',
    maximum: 'Maximum',
    atLeast: '{{amount}} or more',
    atMost: 'Up to {{amount}}',
    reversedAmounts: 'The maximum is less than the minimum.',
    supplierHint: 'Any part of the name is enough.',
    signature: 'Signature',
    signed: 'Signed',
    unsigned: 'Not signed',
    signedOrNot: 'Signed or not',
  },
};

export const es: typeof en = {
  label: 'Buscar registros',
  placeholder: 'Notas, artículos, personas…',
  clearText: 'Borrar la búsqueda',
  offline: 'Sin conexión: solo se busca en este dispositivo.',
  serverFailed: 'El servidor no respondió, así que estos resultados son solo de este dispositivo.',
  resultCount_one: '{{count, number}} resultado',
  resultCount_other: '{{count, number}} resultados',
  report: 'Informe',
  start: {
    title: 'Encuentra todo lo que anotaste',
    message:
      'Busca en títulos, notas, proveedores, artículos, personas, etiquetas, comentarios y notas de voz de todas las bitácoras.',
  },
  noMatches: {
    title: 'Ningún registro coincide',
    message: 'Revisa la ortografía o prueba con menos palabras o filtros.',
  },
  recent: {
    title: 'Búsquedas recientes',
    clear: 'Quitar las búsquedas recientes',
  },
  reports: {
    title: 'Informes',
    subtitle: 'PDF, Excel o fotos, de cualquier bitácora',
  },
  filters: {
    logbook: 'Bitácora',
    allLogbooks: 'Todas las bitácoras',
    kind: 'Tipo',
    anyKind: 'Cualquier tipo',
    amountHint: 'Gastos e ingresos, en cualquier moneda.',
    minimum: 'Mínimo',
    maximum: 'Máximo',
    atLeast: '{{amount}} o más',
    atMost: 'Hasta {{amount}}',
    reversedAmounts: 'El máximo es menor que el mínimo.',
    supplierHint: 'Basta con una parte del nombre.',
    signature: 'Firma',
    signed: 'Firmados',
    unsigned: 'Sin firmar',
    signedOrNot: 'Con o sin firma',
  },
};
