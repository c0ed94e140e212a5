"""Renders every email in the one branded layout, as text and as HTML."""

from dataclasses import asdict, dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid

from jinja2 import Environment, PackageLoader, select_autoescape

from jornada.runtime import Transaction
from jornada.schema_types import Language
from jornada.settings import Settings

SEND_EMAIL_JOB_NAME = "send_email"
TEMPLATES = Environment(
    loader=PackageLoader("jornada.mail"), autoescape=select_autoescape(["html"]), trim_blocks=True
)


@dataclass(frozen=True)
class EmailContent:
    """Plain text in the recipient's language. The layout escapes it."""

    recipient: str
    language: Language
    subject: str
    heading: str
    paragraphs: list[str]
    code: str | None = None
    action_label: str | None = None
    action_url: str | None = None
    footnote: str | None = None


def build_message(settings: Settings, content: EmailContent) -> EmailMessage:
    message = EmailMessage()
    message["From"] = settings.mail_from
    message["To"] = content.recipient
    # A subject can hold users' text, and a header cannot hold a line break.
    message["Subject"] = " ".join(content.subject.split())
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
    message.set_content(TEMPLATES.get_template("layout.txt").render(asdict(content)))
    message.add_alternative(TEMPLATES.get_template("layout.html").render(asdict(content)), subtype="html")
    return message


def enqueue_email(transaction: Transaction, content: EmailContent) -> None:
    """Send `content` from the worker, once the transaction has committed."""
    transaction.enqueue_job(SEND_EMAIL_JOB_NAME, content=asdict(content))
