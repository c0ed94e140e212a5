from babel.dates import format_date

from jornada.auth.models import User
from jornada.mail.messages import EmailContent
from jornada.settings import Settings
from jornada.support.schemas import SupportMessageView, TrainingDetails

SUPPORT_TEXTS = {
    "en": {
        "reply_subject": "Jornada support has replied",
        "reply_heading": "{name} from Jornada support replied",
        "action": "Open the conversation",
        "footnote": "Answer in the app’s support chat. Replies to this email aren’t added to it.",
        "training_subject": "We have your training request",
        "training_body": "You asked for a session on {date}. A person from our team will write to you in "
        "the support chat to agree the time.",
    },
    "es": {
        "reply_subject": "El soporte de Jornada te ha respondido",
        "reply_heading": "{name}, del soporte de Jornada, te ha respondido",
        "action": "Abrir la conversación",
        "footnote": "Contesta desde el chat de la app. Las respuestas por correo no llegan al chat.",
        "training_subject": "Hemos recibido tu solicitud de formación",
        "training_body": "Has pedido una sesión para el {date}. Una persona de nuestro equipo te escribirá "
        "por el chat de soporte para concretar la hora.",
    },
}


def describe_training(training: TrainingDetails) -> str:
    lines = [
        f"Topic: {training.topic.replace('_', ' ')}",
        f"Preferred time: {training.preferred_date}, {training.time_of_day} ({training.time_zone})",
        f"Phone: {training.phone or 'none'}",
    ]
    return "\n".join(lines)


def build_operator_email(settings: Settings, customer: User, message: SupportMessageView) -> EmailContent:
    subject = f"{'Training request' if message.training else 'Support message'} from {message.author_name}"
    paragraphs = [describe_training(message.training) if message.training else "", message.text]
    return EmailContent(
        recipient=settings.support_email,
        language="en",
        subject=subject,
        heading=subject,
        paragraphs=[paragraph for paragraph in paragraphs if paragraph],
        action_label="Answer in the support inbox",
        action_url=f"{settings.web_url.rstrip('/')}/support/inbox?customerId={customer.id}",
        footnote=f"Sent by {customer.email}, whose language is “{customer.language}”.",
    )


def build_customer_email(
    settings: Settings, customer: User, *, subject: str, heading: str, body: str
) -> EmailContent:
    texts = SUPPORT_TEXTS[customer.language]
    return EmailContent(
        recipient=customer.email,
        language=customer.language,
        subject=subject,
        heading=heading,
        paragraphs=[body],
        action_label=texts["action"],
        action_url=f"{settings.web_url.rstrip('/')}/support",
        footnote=texts["footnote"],
    )


def build_reply_email(settings: Settings, customer: User, reply: SupportMessageView) -> EmailContent:
    texts = SUPPORT_TEXTS[customer.language]
    heading = texts["reply_heading"].format(name=reply.author_name)
    return build_customer_email(
        settings, customer, subject=texts["reply_subject"], heading=heading, body=reply.text
    )


def build_training_confirmation(
    settings: Settings, customer: User, training: TrainingDetails
) -> EmailContent:
    texts = SUPPORT_TEXTS[customer.language]
    subject = texts["training_subject"]
    date = format_date(training.preferred_date, format="long", locale=customer.language)
    return build_customer_email(
        settings, customer, subject=subject, heading=subject, body=texts["training_body"].format(date=date)
    )
