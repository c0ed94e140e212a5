import asyncio
from email.message import EmailMessage

import aiosmtplib

from jornada.settings import Settings

IMPLICIT_TLS_PORT = 465
SMTP_TIMEOUT_SECONDS = 15


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings

    def send_message(self, message: EmailMessage) -> None:
        password = self.settings.smtp_password
        uses_implicit_tls = self.settings.smtp_port == IMPLICIT_TLS_PORT
        asyncio.run(
            aiosmtplib.send(
                message,
                hostname=self.settings.smtp_host,
                port=self.settings.smtp_port,
                username=self.settings.smtp_username,
                password=password.get_secret_value() if password else None,
                use_tls=uses_implicit_tls,
                # A password requires TLS. Without one, None upgrades where the server offers it.
                start_tls=True if password and not uses_implicit_tls else None,
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        )
