from jornada.auth.models import User
from jornada.entries.models import Entry
from jornada.mail.messages import EmailContent
from jornada.settings import Settings

REQUEST_TEXTS = {
    "en": {
        "subject": "{requester} asks you to sign “{title}”",
        "heading": "Your signature is requested",
        "body": "{requester} asks you to review and sign “{title}”. You can also decline, with a reason.",
        "action": "Review and sign",
        "untitled": "Entry {number}",
    },
    "es": {
        "subject": "{requester} te pide que firmes «{title}»",
        "heading": "Tienes una firma pendiente",
        "body": "{requester} te pide que revises y firmes «{title}», o que indiques por qué no.",
        "action": "Revisar y firmar",
        "untitled": "Registro {number}",
    },
}


def build_request_email(settings: Settings, entry: Entry, *, requester: User, signer: User) -> EmailContent:
    texts = REQUEST_TEXTS[signer.language]
    values = {
        "requester": requester.display_name,
        "title": entry.content["title"] or texts["untitled"].format(number=entry.entry_number),
    }
    return EmailContent(
        recipient=signer.email,
        language=signer.language,
        subject=texts["subject"].format(**values),
        heading=texts["heading"],
        paragraphs=[texts["body"].format(**values)],
        action_label=texts["action"],
        action_url=f"{settings.web_url.rstrip('/')}/entries/{entry.id}/sign",
    )
