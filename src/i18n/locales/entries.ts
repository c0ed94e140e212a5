export const en = {
  untitled: { photo: 'Photo', audio: 'Voice note', empty: 'Untitled entry' },
};

export const es: typeof en = {
  untitled: { photo: 'Foto', audio: 'Nota de voz', empty: 'Registro sin título' },
};
