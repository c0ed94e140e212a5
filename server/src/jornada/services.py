"""Interfaces to the outside world. Each entry point hands in its implementations."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from email.message import EmailMessage
from pathlib import Path
from typing import BinaryIO, Protocol
from uuid import UUID


class Mailer(Protocol):
    def send_message(self, message: EmailMessage) -> None: ...


class FileStore(Protocol):
    """Whole files under slash-separated keys. A write is atomic and durable when it returns."""

    def write_file(self, key: str, source: BinaryIO) -> None: ...

    def open_file(self, key: str) -> BinaryIO:
        """Return a stream that the caller closes. Raise `FileNotFoundError` for an unknown `key`."""

    def delete_files(self, key_prefix: str) -> None:
        """Delete every file whose key starts with `key_prefix` followed by a slash."""


class Transcriber(Protocol):
    def transcribe_audio(self, audio_path: Path) -> str: ...


@dataclass(frozen=True)
class VerifiedPurchase:
    purchase_id: str
    expires_at: datetime | None


class PurchaseVerifier(Protocol):
    def verify_purchase(self, workspace_id: UUID, receipt: str) -> VerifiedPurchase | None: ...


@dataclass(frozen=True)
class Services:
    mailer: Mailer
    file_store: FileStore
    # Keyed by language code. A missing language has no speech model.
    transcribers: Mapping[str, Transcriber]
    # None where no app store is connected, so that no purchase can be verified.
    purchase_verifier: PurchaseVerifier | None
