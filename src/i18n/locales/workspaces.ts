export const en = { switchFrom: '{{name}}: switch workspace' };

export const es: typeof en = { switchFrom: '{{name}}: cambiar de espacio' };
