export const en = {
  title: 'Comments',
  titleWithCount: 'Comments · {{total, number}}',
  showEarlier: 'Show earlier comments',
  write: 'Write a comment',
  writeOrMention: 'Comment, or @mention',
  send: 'Send comment',
  new: 'New',
  pending: 'Waiting to sync',
  refused: 'This comment wasn’t sent. It is kept on this device.',
  seeReason: 'See why',
  unread_one: '{{count}} unread comment',
  unread_other: '{{count}} unread comments',
  delete: {
    action: 'Delete comment by {{name}}',
    title: 'Delete this comment?',
    message: 'It will be removed for everyone, and can’t be brought back.',
  },
};

export const es: typeof en = {
  title: 'Comentarios',
  titleWithCount: 'Comentarios · {{total, number}}',
  showEarlier: 'Ver comentarios anteriores',
  write: 'Escribe un comentario',
  writeOrMention: 'Comenta o @menciona',
  send: 'Enviar comentario',
  new: 'Nuevo',
  pending: 'Pendiente de sincronizar',
  refused: 'Este comentario no se ha enviado. Se conserva en este dispositivo.',
  seeReason: 'Ver el motivo',
  unread_one: '{{count}} comentario sin leer',
  unread_other: '{{count}} comentarios sin leer',
  delete: {
    action: 'Eliminar el comentario de {{name}}',
    title: '¿Eliminar este comentario?',
    message: 'Desaparecerá para todos y no se podrá recuperar.',
  },
};
