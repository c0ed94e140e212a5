export const en = {
  title: 'Export everything',
  introduction: {
    title: 'Your records are yours',
    message:
      'Download the whole workspace as one ZIP file, on any plan. For a spreadsheet or a PDF, create a report.',
    entries: 'Entries and their history',
    entriesHint: 'Every version, as JSON with a guide to its format',
    media: 'Photos, audio and files',
    mediaHint: 'As they were stored, with their transcripts',
    team: 'The team’s work',
    teamHint: 'Members, tasks, comments and signatures',
  },
  create: 'Create export',
  createAnother: 'New export',
  download: 'Download',
  offline: 'Exporting needs a connection.',
  running: 'Preparing your export',
  mayLeave: 'You can leave this screen and come back for it.',
  failed: 'The export didn’t finish',
  done: 'Your export is ready',
  downloading: 'Downloading',
  fileCount_one: '{{count, number}} file',
  fileCount_other: '{{count, number}} files',
  availability: 'Only you can download it, until {{expiry}}.',
  missing_one:
    '{{count, number}} file is missing because its device hadn’t uploaded it yet. Export again once everyone has synced.',
  missing_other:
    '{{count, number}} files are missing because their devices hadn’t uploaded them yet. Export again once everyone has synced.',
};

export const es: typeof en = {
  title: 'Exportar todo',
  introduction: {
    title: 'Tus registros son tuyos',
    message:
      'Descarga el espacio completo en un archivo ZIP, con cualquier plan. Para una hoja de cálculo o un PDF, crea un informe.',
    entries: 'Registros y su historial',
    entriesHint: 'Todas las versiones, en JSON y con una guía del formato',
    media: 'Fotos, audios y archivos',
    mediaHint: 'Tal como se guardaron, con sus transcripciones',
    team: 'El trabajo del equipo',
    teamHint: 'Miembros, tareas, comentarios y firmas',
  },
  create: 'Crear exportación',
  createAnother: 'Crear otra',
  download: 'Descargar',
  offline: 'Para exportar necesitas conexión.',
  running: 'Preparando la exportación',
  mayLeave: 'Puedes salir de esta pantalla y volver más tarde.',
  failed: 'La exportación no terminó',
  done: 'Tu exportación está lista',
  downloading: 'Descargando',
  fileCount_one: '{{count, number}} archivo',
  fileCount_other: '{{count, number}} archivos',
  availability: 'Solo tú puedes descargarla, hasta el {{expiry}}.',
  missing_one:
    'Falta {{count, number}} archivo porque su dispositivo aún no lo había subido. Vuelve a exportar cuando todos hayan sincronizado.',
  missing_other:
    'Faltan {{count, number}} archivos porque sus dispositivos aún no los habían subido. Vuelve a exportar cuando todos hayan sincronizado.',
};
