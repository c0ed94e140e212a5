import type { ErrorCode } from '../../domain/errors';

export const en: Record<ErrorCode, string> = {
  // Device
  network_unreachable: 'Jornada can’t reach the server. Check your connection and try again.',
  device_storage_full:
    'This device is out of space, so nothing was saved. Free some space and try again.',
  camera_denied:
    'Jornada isn’t allowed to use the camera. You can still add photos from the gallery.',
  camera_unavailable: 'This device has no camera available. Add photos from the gallery.',
  microphone_denied: 'Jornada isn’t allowed to use the microphone. You can still attach a file.',
  image_unreadable: '“{{name}}” isn’t a photo that can be opened. It may be damaged.',
  image_too_large: '“{{name}}” is larger than 210 megapixels.',
  file_too_large: '“{{name}}” is larger than the 25 MB limit.',
  file_empty: '“{{name}}” is empty.',
  file_unreadable: '“{{name}}” couldn’t be read. Download it to this device first.',
  media_file_missing: 'The file is no longer on this device.',

  // Requests
  not_found: 'This no longer exists.',
  method_not_allowed: 'This version of Jornada is out of date. Update it and try again.',
  body_too_large: 'That is too large to send.',
  invalid_input: 'Some values aren’t valid. Check them and try again.',
  rate_limited: 'Too many tries. Wait a few minutes and try again.',
  internal_error: 'Something went wrong. Try again.',
  service_unavailable: 'The server is busy right now. Try again in a moment.',

  // Sessions
  invalid_code: 'That code isn’t right. Check the latest email and try again.',
  code_expired: 'That code has expired. Ask for a new one.',
  too_many_attempts: 'Too many wrong codes. Ask for a new one.',
  invalid_access_token: 'Your session has ended. Sign in again.',
  invalid_refresh_token: 'Your session has ended. Sign in again.',

  // Access and teams
  not_a_member: 'You are no longer a member of this workspace.',
  permission_denied: 'Your role doesn’t allow this. Ask an admin.',
  no_logbook_access: 'You no longer have access to this logbook.',
  owner_protected: 'The owner always keeps their role and stays in the workspace.',
  last_admin: 'You are the only admin. Make someone else an admin first, or ask the owner.',
  invitation_not_found: 'This invitation has been withdrawn or already answered.',
  already_a_member: '{{email}} is already in this workspace.',
  invitation_expired: 'This invitation has expired. Ask for a new one.',
  invalid_task_recipient: 'That person can’t take the tasks. Choose someone else.',

  // Sync
  parent_deleted: 'What it belonged to has been deleted.',
  entry_locked: 'The entry is signed, so only an admin can change it.',
  logbook_not_empty: 'Only an empty logbook can be deleted. Archive it instead.',
  edit_conflict: 'Someone else changed the same fields.',
  entry_deleted: 'The entry was deleted. Your edit is kept in its history.',
  dependency_held: 'It is waiting for an earlier change.',

  // Media
  upload_offset_mismatch: 'The upload was interrupted. It will resume.',
  media_not_uploaded: 'The file hasn’t been uploaded yet.',
  checksum_mismatch: 'The file was damaged on its way. Try again.',
  media_belongs_to_another_record: 'An attachment belongs to another entry.',
  invalid_media: 'The file is damaged, or isn’t the type it claims to be.',

  // Tasks
  task_not_assigned: 'This task is assigned to someone else.',
  task_not_found: 'This task no longer exists. Its series may have ended.',
  assignee_unavailable: 'That person can’t take tasks in this logbook. Choose someone else.',
  checklist_too_long: 'A checklist can have up to {{limit}} items.',

  // Signatures and transcription
  signature_closed: 'This signature request is no longer open.',
  signer_unavailable: 'That person can no longer sign entries in this logbook.',

  // Reports
  report_empty: 'No entries match. Widen the dates or filters.',
  report_without_photos: 'These entries have no uploaded photos. Choose another format or scope.',
  report_too_many_entries:
    'This format holds up to {{limit, number}} entries, and {{total, number}} match. Narrow the dates or filters.',
  report_too_many_photos:
    'A report holds up to {{limit, number}} photos, and {{total, number}} match. Narrow the dates or filters.',
  report_template_missing: 'This template is no longer available. Choose another one.',

  // Imports
  import_unreadable:
    'This file can’t be read. Save it as an Excel workbook (.xlsx) without a password, or as CSV, and try again.',
  import_not_utf8:
    'This file’s text can’t be read. In your spreadsheet, save it as “CSV UTF-8” or as an Excel workbook (.xlsx), and try again.',
  import_unclosed_quote:
    'Row {{row_number}} opens a quotation mark that is never closed. Close or remove it, and try again.',
  import_empty: 'This file has no rows.',
  import_too_large:
    'An import takes up to 100,000 rows, 200 columns and 25 MB. Split the file and import each part.',
  import_not_ready: 'This import isn’t ready for that yet.',

  // Plans
  logbook_limit_reached: 'The free plan includes 3 logbooks.',
  member_limit_reached: 'The free plan includes 1 person besides the owner.',
  storage_limit_reached: 'The free plan includes 2 GB of photos, audio and files.',
  trial_already_used: 'This workspace has already had its trial.',
  purchase_not_verified: 'The store didn’t confirm that purchase, so the plan hasn’t changed.',
  purchase_in_use: 'That subscription already belongs to another workspace.',
  purchases_unavailable:
    'PRO can’t be bought in this version of Jornada. Contact support to get it.',
  owns_shared_workspace:
    'Other people still work in “{{name}}”. Remove them, or delete that workspace, first.',
};

export const es: typeof en = {
  // Device
  network_unreachable:
    'Jornada no puede conectar con el servidor. Revisa la conexión y vuelve a intentarlo.',
  device_storage_full:
    'No queda espacio en este dispositivo y no se ha guardado nada. Libera espacio y vuelve a intentarlo.',
  camera_denied:
    'Jornada no tiene permiso para usar la cámara. Puedes añadir fotos desde la galería.',
  camera_unavailable:
    'Este dispositivo no tiene una cámara disponible. Añade fotos desde la galería.',
  microphone_denied: 'Jornada no tiene permiso para usar el micrófono. Puedes adjuntar un archivo.',
  image_unreadable: '«{{name}}» no es una foto que se pueda abrir. Puede que esté dañada.',
  image_too_large: '«{{name}}» supera los 210 megapíxeles.',
  file_too_large: '«{{name}}» supera el límite de 25 MB.',
  file_empty: '«{{name}}» está vacío.',
  file_unreadable: 'No se pudo leer «{{name}}». Descárgalo antes en este dispositivo.',
  media_file_missing: 'El archivo ya no está en este dispositivo.',

  // Requests
  not_found: 'Esto ya no existe.',
  method_not_allowed:
    'Esta versión de Jornada está desactualizada. Actualízala y vuelve a intentarlo.',
  body_too_large: 'Es demasiado grande para enviarlo.',
  invalid_input: 'Algunos datos no son válidos. Revísalos y vuelve a intentarlo.',
  rate_limited: 'Demasiados intentos. Espera unos minutos y vuelve a intentarlo.',
  internal_error: 'Algo ha fallado. Vuelve a intentarlo.',
  service_unavailable: 'El servidor está ocupado. Vuelve a intentarlo en un momento.',

  // Sessions
  invalid_code: 'El código no es correcto. Revisa el último correo y vuelve a intentarlo.',
  code_expired: 'El código ha caducado. Pide uno nuevo.',
  too_many_attempts: 'Demasiados códigos incorrectos. Pide uno nuevo.',
  invalid_access_token: 'Tu sesión ha terminado. Vuelve a entrar.',
  invalid_refresh_token: 'Tu sesión ha terminado. Vuelve a entrar.',

  // Access and teams
  not_a_member: 'Ya no eres miembro de este espacio.',
  permission_denied: 'Tu rol no lo permite. Pídeselo a un administrador.',
  no_logbook_access: 'Ya no tienes acceso a esta bitácora.',
  owner_protected: 'El propietario siempre conserva su rol y permanece en el espacio.',
  last_admin: 'No hay más administradores. Nombra antes a otra persona o pídeselo al propietario.',
  invitation_not_found: 'Esta invitación se ha retirado o ya se ha respondido.',
  already_a_member: '{{email}} ya está en este espacio.',
  invitation_expired: 'Esta invitación ha caducado. Pide una nueva.',
  invalid_task_recipient: 'Esa persona no puede recibir las tareas. Elige a otra.',

  // Sync
  parent_deleted: 'Aquello a lo que pertenecía se ha eliminado.',
  entry_locked: 'El registro está firmado y solo un administrador puede cambiarlo.',
  logbook_not_empty: 'Solo se puede eliminar una bitácora vacía. Archívala en su lugar.',
  edit_conflict: 'Otra persona cambió los mismos campos.',
  entry_deleted: 'El registro se eliminó. Tu cambio se conserva en su historial.',
  dependency_held: 'Está esperando a un cambio anterior.',

  // Media
  upload_offset_mismatch: 'La subida se interrumpió. Se reanudará.',
  media_not_uploaded: 'El archivo aún no se ha subido.',
  checksum_mismatch: 'El archivo se dañó al enviarse. Vuelve a intentarlo.',
  media_belongs_to_another_record: 'Un adjunto pertenece a otro registro.',
  invalid_media: 'El archivo está dañado o no es del tipo que indica.',

  // Tasks
  task_not_assigned: 'Esta tarea está asignada a otra persona.',
  task_not_found: 'Esta tarea ya no existe. Puede que su serie haya terminado.',
  assignee_unavailable: 'Esa persona no puede recibir tareas en esta bitácora. Elige a otra.',
  checklist_too_long: 'Una lista puede tener hasta {{limit}} pasos.',

  // Signatures and transcription
  signature_closed: 'Esta solicitud de firma ya no está abierta.',
  signer_unavailable: 'Esa persona ya no puede firmar registros de esta bitácora.',

  // Reports
  report_empty: 'Ningún registro coincide. Amplía las fechas o los filtros.',
  report_without_photos:
    'Estos registros no tienen fotos subidas. Elige otro formato u otros filtros.',
  report_too_many_entries:
    'Este formato admite hasta {{limit, number}} registros y coinciden {{total, number}}. Acota las fechas o los filtros.',
  report_too_many_photos:
    'Un informe admite hasta {{limit, number}} fotos y coinciden {{total, number}}. Acota las fechas o los filtros.',
  report_template_missing: 'Esta plantilla ya no está disponible. Elige otra.',

  // Imports
  import_unreadable:
    'No se puede leer este archivo. Guárdalo como libro de Excel (.xlsx) sin contraseña, o como CSV, y vuelve a intentarlo.',
  import_not_utf8:
    'No se puede leer el texto de este archivo. En tu hoja de cálculo, guárdalo como «CSV UTF-8» o como libro de Excel (.xlsx) y vuelve a intentarlo.',
  import_unclosed_quote:
    'La fila {{row_number}} abre unas comillas que no se cierran. Ciérralas o quítalas y vuelve a intentarlo.',
  import_empty: 'Este archivo no tiene filas.',
  import_too_large:
    'Cada importación admite hasta 100 000 filas, 200 columnas y 25 MB. Divide el archivo e importa cada parte.',
  import_not_ready: 'Esta importación aún no está lista para eso.',

  // Plans
  logbook_limit_reached: 'El plan gratuito incluye 3 bitácoras.',
  member_limit_reached: 'El plan gratuito incluye 1 persona además del propietario.',
  storage_limit_reached: 'El plan gratuito incluye 2 GB de fotos, audios y archivos.',
  trial_already_used: 'Este espacio ya ha usado su prueba.',
  purchase_not_verified: 'La tienda no ha confirmado la compra, así que el plan no ha cambiado.',
  purchase_in_use: 'Esa suscripción ya pertenece a otro espacio.',
  purchases_unavailable:
    'En esta versión de Jornada no se puede comprar PRO. Escribe a soporte para conseguirlo.',
  owns_shared_workspace:
    'Todavía hay otras personas en «{{name}}». Quítalas o elimina ese espacio antes.',
};
