"""The settings and services of a deployment."""

from pydantic import ValidationError

from jornada.mail.smtp import SmtpMailer
from jornada.media.disk_store import DiskFileStore
from jornada.media.s3_store import S3FileStore
from jornada.services import FileStore, Services
from jornada.settings import Settings
from jornada.transcription.engines import create_transcribers


def load_settings() -> Settings:
    """Exit with the name of each missing or invalid variable, and without its value."""
    try:
        return Settings()
    except ValidationError as error:
        problems = [f"  {str(problem['loc'][0]).upper()}: {problem['msg']}" for problem in error.errors()]
        raise SystemExit("\n".join(["Invalid settings (see .env.example):", *problems])) from None


def create_file_store(settings: Settings) -> FileStore:
    if settings.s3_bucket and not settings.media_directory:
        return S3FileStore(settings.s3_bucket, settings.s3_endpoint_url)
    if settings.media_directory and not settings.s3_bucket:
        return DiskFileStore(settings.media_directory)
    raise SystemExit("Invalid settings (see .env.example): set exactly one of MEDIA_DIRECTORY and S3_BUCKET.")


def create_services(settings: Settings) -> Services:
    return Services(
        mailer=SmtpMailer(settings),
        file_store=create_file_store(settings),
        transcribers=create_transcribers(settings),
        purchase_verifier=None,
    )
