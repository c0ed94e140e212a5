"""Settings and stand-ins for development and tests."""

import os
from pathlib import Path

from pydantic import SecretStr

from jornada.media.disk_store import DiskFileStore
from jornada.services import Services
from jornada.settings import Settings
from jornada.transcription.engines import create_transcribers
from jornada_dev.billing import FakePurchaseVerifier
from jornada_dev.mailbox import DirectoryMailbox

DEFAULT_DATABASE_URL = "postgresql+psycopg://localhost/jornada_dev"
DEFAULT_REDIS_URL = "redis://localhost:6379"
DEFAULT_DATA_DIRECTORY = Path(__file__).parents[3] / "output" / "dev"


def get_data_directory() -> Path:
    return Path(os.environ.get("DATA_DIRECTORY", DEFAULT_DATA_DIRECTORY))


def create_settings() -> Settings:
    return Settings(
        database_url=os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL),
        redis_url=os.environ.get("REDIS_URL", DEFAULT_REDIS_URL),
        web_url=os.environ.get("WEB_URL", "http://localhost:8081"),
        secret_key=SecretStr("development-key-that-protects-nothing"),
        log_level="WARNING",
        requests_per_user=1_000_000,
        sign_in_requests_per_client=100_000,
        smtp_host="localhost",
        mail_from="Jornada <jornada@example.com>",
        support_email="support@example.com",
    )


def create_mailbox(data_directory: Path) -> DirectoryMailbox:
    return DirectoryMailbox(data_directory / "mailbox")


def create_services(settings: Settings, data_directory: Path) -> Services:
    return Services(
        mailer=create_mailbox(data_directory),
        file_store=DiskFileStore(data_directory / "files"),
        transcribers=create_transcribers(settings),
        purchase_verifier=FakePurchaseVerifier(),
    )
