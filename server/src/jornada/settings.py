"""Typed settings, read from the environment."""

from pathlib import Path
from typing import Literal
from urllib.parse import urlsplit

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_file=".env", env_ignore_empty=True, extra="ignore")

    database_url: str
    redis_url: str
    # Prefixes every Redis key, channel and queue, so deployments can share one Redis server.
    redis_namespace: str = "jornada"
    secret_key: SecretStr = Field(min_length=32)
    # Address of the web app. Emails link to it, and it is the allowed CORS origin.
    web_url: str = Field(pattern=r"^https?://[^/]")
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"
    # Sign-in requests that one IP address may make in an hour. A site office shares one address.
    sign_in_requests_per_client: int = 200
    # Requests that one signed-in user may send to one API process in a minute.
    requests_per_user: int = 6000
    # A job whose worker has died runs again within about one and a half times this duration.
    job_lease_seconds: float = Field(default=30, gt=0)

    smtp_host: str
    smtp_port: int = 587
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: str
    support_email: str

    media_directory: Path | None = None
    s3_bucket: str | None = None
    s3_endpoint_url: str | None = None

    vosk_model_directories: dict[str, Path] = {}

    @property
    def web_origin(self) -> str:
        url = urlsplit(self.web_url)
        return f"{url.scheme}://{url.netloc}"
