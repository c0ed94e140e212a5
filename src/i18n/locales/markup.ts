export const en = {
  title: 'Mark up',
  canvas: 'Photo to draw on',
  redo: 'Redo',
  deleteMark: 'Delete mark',
  markLimit: 'A photo holds up to {{limit}} marks. Delete one to add another.',
  tool: 'Tool',
  tools: { arrow: 'Arrow', circle: 'Circle', freehand: 'Draw', text: 'Text' },
  color: 'Colour',
  colors: {
    red: 'Red',
    yellow: 'Yellow',
    green: 'Green',
    blue: 'Blue',
    white: 'White',
    black: 'Black',
  },
  hints: {
    arrow: 'Drag towards what matters.',
    circle: 'Drag across what matters.',
    freehand: 'Drag to draw.',
    text: 'Tap where the text goes.',
    select: 'Tap a mark to change it.',
  },
  text: {
    add: 'Add text',
    edit: 'Edit text',
    label: 'Text on the photo',
    required: 'Type the text.',
    unsupported:
      'These can’t be drawn on a photo: {{characters}}. Put them in its comment instead.',
  },
  entryFull: {
    title: 'This entry is full',
    message:
      'An entry holds {{limit}} attachments, and a marked copy counts as one. Remove one first.',
  },
};

export const es: typeof en = {
  title: 'Anotar',
  canvas: 'Foto sobre la que dibujar',
  redo: 'Rehacer',
  deleteMark: 'Eliminar marca',
  markLimit: 'Una foto admite hasta {{limit}} marcas. Elimina una para añadir otra.',
  tool: 'Herramienta',
  tools: { arrow: 'Flecha', circle: 'Círculo', freehand: 'Dibujar', text: 'Texto' },
  color: 'Color',
  colors: {
    red: 'Rojo',
    yellow: 'Amarillo',
    green: 'Verde',
    blue: 'Azul',
    white: 'Blanco',
    black: 'Negro',
  },
  hints: {
    arrow: 'Arrastra para señalar.',
    circle: 'Arrastra para rodear.',
    freehand: 'Arrastra para dibujar.',
    text: 'Toca donde quieras el texto.',
    select: 'Toca una marca para cambiarla.',
  },
  text: {
    add: 'Añadir texto',
    edit: 'Editar texto',
    label: 'Texto sobre la foto',
    required: 'Escribe el texto.',
    unsupported: 'Esto no se puede dibujar en una foto: {{characters}}. Ponlo en su comentario.',
  },
  entryFull: {
    title: 'Este registro está lleno',
    message:
      'Un registro admite {{limit}} adjuntos, y la copia anotada cuenta como uno. Quita uno antes.',
  },
};
