from babel.dates import format_date
from babel.lists import format_list

from jornada.mail.messages import EmailContent
from jornada.schema_types import Language
from jornada.team.schemas import ReceivedInvitation, SentInvitation

INVITATION_TEXTS = {
    "en": {
        "subject": "{inviter} invited you to {workspace} on Jornada",
        "heading": "Join {workspace}",
        "team": "{inviter} invited you to the team of {workspace} on Jornada, the logbook that works "
        "without signal.",
        "collaborator": "{inviter} invited you to work on {logbooks} in Jornada, the logbook that works "
        "without signal.",
        "admin": "As an admin, you can write and edit entries, and manage logbooks, tasks and people.",
        "member": "As a member, you can write entries, comment, sign and report progress on your tasks.",
        "viewer": "As a viewer, you can read entries and export reports.",
        "sign_in": "Sign in as {email} to accept. You need no password: we email you a code.",
        "action": "See the invitation",
        "footnote": "The invitation expires on {date}. If you didn’t expect it, ignore this email.",
    },
    "es": {
        "subject": "{inviter} te ha invitado a {workspace} en Jornada",
        "heading": "Únete a {workspace}",
        "team": "{inviter} te ha invitado al equipo de {workspace} en Jornada, la bitácora que funciona "
        "sin cobertura.",
        "collaborator": "{inviter} te ha invitado a colaborar en {logbooks} en Jornada, la bitácora que "
        "funciona sin cobertura.",
        "admin": "Como administrador, podrás escribir y editar registros, y gestionar bitácoras, tareas y "
        "personas.",
        "member": "Como miembro, podrás escribir registros, comentar, firmar y avanzar en tus tareas.",
        "viewer": "Como lector, podrás consultar los registros y exportar informes.",
        "sign_in": "Entra con {email} para aceptar. No necesitas contraseña: te enviaremos un código.",
        "action": "Ver la invitación",
        "footnote": "La invitación caduca el {date}. Si no la esperabas, puedes ignorar este correo.",
    },
}


def build_invitation_email(
    sent: SentInvitation, received: ReceivedInvitation, language: Language
) -> EmailContent:
    values = {
        "inviter": received.inviter_name,
        "workspace": received.workspace_name,
        "logbooks": format_list(received.logbook_names or [], locale=language),
        "email": sent.email,
        "date": format_date(sent.expires_at, format="long", locale=language),
    }
    texts = {key: template.format(**values) for key, template in INVITATION_TEXTS[language].items()}
    introduction = texts["collaborator"] if received.logbook_names else texts["team"]
    return EmailContent(
        recipient=sent.email,
        language=language,
        subject=texts["subject"],
        heading=texts["heading"],
        paragraphs=[introduction, texts[sent.role], texts["sign_in"]],
        action_label=texts["action"],
        action_url=sent.url,
        footnote=texts["footnote"],
    )
