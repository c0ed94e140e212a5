export const en = {
  headline: 'The day’s work,\non the record.',
  introduction: 'Notes, photos, tasks and signatures for your team. With or without signal.',
  email: 'Email',
  emailPlaceholder: 'you@example.com',
  emailInvalid: 'Enter an email address, such as you@example.com.',
  sendCode: 'Send me a code',
  noPassword: 'No password. We’ll email you a 6-digit code.',
  connectOnce: 'Connect once to sign in. After that, Jornada works without signal.',
  expired:
    'Your session has ended. Sign in again: anything not yet synced is still on this device.',
  otherLanguage: 'Español',
  privacy: 'Privacy',
  terms: 'Terms',
  code: {
    title: 'Check your email',
    message: 'We sent a 6-digit code to {{email}}. It works for 10 minutes.',
    label: 'Code',
    submit: 'Sign in',
    changeEmail: 'Change email',
    resend: 'Send a new code',
    resent: 'A new code is on its way.',
  },
  name: {
    title: 'What’s your name?',
    message: 'It appears on your entries, signatures and reports.',
    label: 'Full name',
    required: 'Enter your name.',
    submit: 'Continue',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'Everything is synced. Your data will be removed from this device, and comes back when you sign in.',
    unsyncedTitle: 'Some work isn’t synced yet',
    unsyncedMessage:
      'It stays on this device, and syncs when {{email}} signs in here again. Nobody else will see it.',
  },
  startup: {
    title: 'Jornada couldn’t open your data',
    message: 'Nothing has been deleted. Try again, and don’t uninstall the app or clear its data.',
    storageFull:
      'This device is out of space. Nothing has been deleted: free some space and try again.',
    sendDetails: 'Share details with support',
    copied: 'Details copied. Paste them into your message to support.',
  },
  otherTab: {
    title: 'Open in another tab',
    message: 'Jornada runs in one tab at a time, to keep your offline data safe.',
    useHere: 'Use here',
  },
};

export const es: typeof en = {
  headline: 'El trabajo del día,\npor escrito.',
  introduction: 'Notas, fotos, tareas y firmas para tu equipo. Con o sin cobertura.',
  email: 'Correo electrónico',
  emailPlaceholder: 'nombre@ejemplo.com',
  emailInvalid: 'Escribe un correo, como nombre@ejemplo.com.',
  sendCode: 'Enviarme un código',
  noPassword: 'Sin contraseña. Te enviaremos un código de 6 dígitos.',
  connectOnce: 'Conéctate una vez para entrar. Después, Jornada funciona sin cobertura.',
  expired:
    'Tu sesión ha terminado. Vuelve a entrar: lo que falta por sincronizar sigue en este dispositivo.',
  otherLanguage: 'English',
  privacy: 'Privacidad',
  terms: 'Condiciones',
  code: {
    title: 'Revisa tu correo',
    message: 'Hemos enviado un código de 6 dígitos a {{email}}. Caduca en 10 minutos.',
    label: 'Código',
    submit: 'Entrar',
    changeEmail: 'Cambiar correo',
    resend: 'Enviar otro código',
    resent: 'Te hemos enviado otro código.',
  },
  name: {
    title: '¿Cómo te llamas?',
    message: 'Tu nombre aparece en tus registros, firmas e informes.',
    label: 'Nombre y apellidos',
    required: 'Escribe tu nombre.',
    submit: 'Continuar',
  },
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    message:
      'Todo está sincronizado. Tus datos se borrarán de este dispositivo y volverán cuando entres de nuevo.',
    unsyncedTitle: 'Queda trabajo sin sincronizar',
    unsyncedMessage:
      'Se queda en este dispositivo y se sincronizará cuando {{email}} vuelva a entrar aquí. Nadie más lo verá.',
  },
  startup: {
    title: 'Jornada no pudo abrir tus datos',
    message:
      'No se ha borrado nada. Vuelve a intentarlo, y no desinstales la aplicación ni borres sus datos.',
    storageFull:
      'No queda espacio en este dispositivo. No se ha borrado nada: libera espacio y vuelve a intentarlo.',
    sendDetails: 'Compartir detalles con soporte',
    copied: 'Detalles copiados. Pégalos en tu mensaje a soporte.',
  },
  otherTab: {
    title: 'Abierto en otra pestaña',
    message: 'Jornada funciona en una sola pestaña para proteger tus datos sin conexión.',
    useHere: 'Usar aquí',
  },
};
