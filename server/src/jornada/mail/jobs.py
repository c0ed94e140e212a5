from jornada.database import JsonObject
from jornada.jobs.definitions import JobDefinition
from jornada.mail.messages import SEND_EMAIL_JOB_NAME, EmailContent, build_message
from jornada.runtime import Runtime


def send_email(runtime: Runtime, content: JsonObject) -> None:
    runtime.services.mailer.send_message(build_message(runtime.settings, EmailContent(**content)))


# With one attempt per lease, the retries cover an SMTP outage of about an hour.
JOBS = [JobDefinition(SEND_EMAIL_JOB_NAME, send_email, max_attempt_count=100)]
