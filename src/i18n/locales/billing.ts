export const en = {
  title: 'Plan',
  daysLeft_one: '{{count}} day left',
  daysLeft_other: '{{count}} days left',
  status: {
    free: 'Free for ever, with unlimited entries, reports and tasks.',
    trial:
      'Everything in PRO until {{date}}. Nothing is charged: the workspace then returns to the free plan.',
    pro: 'No limits on logbooks, people or storage.',
    proUntil: 'No limits on logbooks, people or storage. Paid until {{date}}.',
  },
  ended: {
    trial: 'Your trial has ended',
    pro: 'Your PRO subscription has ended',
    message:
      'Everything stays readable, editable and exportable. You only can’t add past the free limits.',
  },
  usage: {
    title: 'What you use',
    logbook_count: 'Logbooks',
    member_count: 'People besides the owner',
    media_bytes: 'Photos, audio and files',
    ofLimit: '{{used}} of {{limit}}',
    noLimit: '{{used}} · no limit',
    hint: 'Archived logbooks, viewers and pending invitations count too.',
  },
  benefits: {
    title: 'With PRO',
    logbooks: 'A logbook for every site, field or client',
    people: 'Your whole team, and outside collaborators',
    storage: 'No limit on photos, audio and files',
  },
  startTrial: 'Try PRO free for 14 days',
  trialHint: 'No card needed, and nothing is charged when it ends.',
  trialStarted: 'Your 14 days of PRO have started',
  subscribe: { month: 'Get PRO for {{price}} a month', year: 'Get PRO for {{price}} a year' },
  renewalHint: 'It renews by itself until you cancel it in your store account.',
  restore: 'Restore a purchase',
  outcomes: {
    purchased: 'PRO is active in this workspace.',
    pending:
      'The store is waiting for the payment to be approved. Once it is, choose “Restore a purchase”.',
    cancelled: 'The purchase was cancelled, and nothing was charged.',
    declined: 'The store declined the payment. Check your payment method and try again.',
    nothingToRestore: 'This store account has no PRO subscription.',
  },
  storeUnavailable: 'The store can’t be reached right now.',
  noStore: {
    title: 'PRO isn’t sold in this version of the app',
    message: 'Write to support, and they will set up PRO for this workspace.',
    action: 'Ask support for PRO',
  },
  ownerOnly: 'Only the workspace’s owner can change the plan.',
  offline: 'Changing the plan needs a connection.',
  prompt: {
    logbook_limit_reached: 'You’ve reached the logbook limit',
    member_limit_reached: 'You’ve reached the limit on people',
    storage_limit_reached: 'Your storage is full',
    storageHint: 'Entries still sync. New files wait safely on this device.',
    seePlans: 'See plans',
    upgrade: 'Upgrade to PRO',
    notNow: 'Not now',
  },
};

export const es: typeof en = {
  title: 'Plan',
  daysLeft_one: 'Queda {{count}} día',
  daysLeft_other: 'Quedan {{count}} días',
  status: {
    free: 'Gratis para siempre, con registros, informes y tareas sin límite.',
    trial:
      'Todo PRO hasta el {{date}}. No se cobra nada: después el espacio vuelve al plan gratuito.',
    pro: 'Sin límite de bitácoras, personas ni almacenamiento.',
    proUntil: 'Sin límite de bitácoras, personas ni almacenamiento. Pagado hasta el {{date}}.',
  },
  ended: {
    trial: 'Tu prueba ha terminado',
    pro: 'Tu suscripción a PRO ha terminado',
    message:
      'Puedes seguir leyendo, editando y exportando todo. Solo no podrás añadir más allá de los límites gratuitos.',
  },
  usage: {
    title: 'Lo que usas',
    logbook_count: 'Bitácoras',
    member_count: 'Personas además del propietario',
    media_bytes: 'Fotos, audios y archivos',
    ofLimit: '{{used}} de {{limit}}',
    noLimit: '{{used}} · sin límite',
    hint: 'También cuentan las bitácoras archivadas, los lectores y las invitaciones pendientes.',
  },
  benefits: {
    title: 'Con PRO',
    logbooks: 'Una bitácora para cada obra, finca o cliente',
    people: 'Todo tu equipo y colaboradores externos',
    storage: 'Fotos, audios y archivos sin límite',
  },
  startTrial: 'Probar PRO gratis 14 días',
  trialHint: 'Sin tarjeta y sin ningún cobro al terminar.',
  trialStarted: 'Han empezado tus 14 días de PRO',
  subscribe: {
    month: 'Pasar a PRO por {{price}} al mes',
    year: 'Pasar a PRO por {{price}} al año',
  },
  renewalHint: 'Se renueva automáticamente hasta que la canceles en tu cuenta de la tienda.',
  restore: 'Restaurar una compra',
  outcomes: {
    purchased: 'PRO ya está activo en este espacio.',
    pending:
      'La tienda espera a que se apruebe el pago. Cuando se apruebe, elige «Restaurar una compra».',
    cancelled: 'La compra se ha cancelado y no se ha cobrado nada.',
    declined: 'La tienda ha rechazado el pago. Revisa tu forma de pago y vuelve a intentarlo.',
    nothingToRestore: 'Esta cuenta de la tienda no tiene ninguna suscripción a PRO.',
  },
  storeUnavailable: 'Ahora mismo no se puede conectar con la tienda.',
  noStore: {
    title: 'PRO no se vende en esta versión de la app',
    message: 'Escribe a soporte y activarán PRO en este espacio.',
    action: 'Pedir PRO a soporte',
  },
  ownerOnly: 'Solo el propietario del espacio puede cambiar el plan.',
  offline: 'Para cambiar de plan necesitas conexión.',
  prompt: {
    logbook_limit_reached: 'Has llegado al límite de bitácoras',
    member_limit_reached: 'Has llegado al límite de personas',
    storage_limit_reached: 'Tu almacenamiento está lleno',
    storageHint:
      'Los registros se siguen sincronizando. Los archivos nuevos esperan a salvo en este dispositivo.',
    seePlans: 'Ver los planes',
    upgrade: 'Pasar a PRO',
    notNow: 'Ahora no',
  },
};
