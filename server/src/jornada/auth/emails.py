from jornada.auth.schemas import CodeRequest
from jornada.mail.messages import EmailContent

CODE_TEXTS = {
    "en": {
        "subject": "{code} is your Jornada code",
        "heading": "Your sign-in code",
        "body": "Enter this code in Jornada. It works once, for the next 10 minutes.",
        "footnote": "If you didn’t ask for it, you can ignore this email.",
    },
    "es": {
        "subject": "{code} es tu código de Jornada",
        "heading": "Tu código de acceso",
        "body": "Escribe este código en Jornada. Sirve una sola vez y caduca en 10 minutos.",
        "footnote": "Si no lo has pedido, puedes ignorar este correo.",
    },
}


def build_code_email(request: CodeRequest, code: str) -> EmailContent:
    texts = CODE_TEXTS[request.language]
    return EmailContent(
        recipient=request.email,
        language=request.language,
        subject=texts["subject"].format(code=code),
        heading=texts["heading"],
        paragraphs=[texts["body"]],
        code=code,
        footnote=texts["footnote"],
    )
