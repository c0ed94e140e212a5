export const en = { opening: 'Opening', share: 'Share {{name}}', remove: 'Remove {{name}}' };

export const es: typeof en = {
  opening: 'Abriendo',
  share: 'Compartir {{name}}',
  remove: 'Quitar {{name}}',
};
