"""A stand-in for SMTP that keeps messages in a directory, shared by the API and the worker."""

import hashlib
import time
from email import message_from_bytes, policy
from email.message import EmailMessage
from pathlib import Path


class DirectoryMailbox:
    def __init__(self, root_directory: Path) -> None:
        self.root_directory = root_directory

    def send_message(self, message: EmailMessage) -> None:
        directory = self.get_directory(message["To"])
        directory.mkdir(parents=True, exist_ok=True)
        temporary_path = directory / f"{time.time_ns()}.tmp"
        temporary_path.write_bytes(message.as_bytes())
        temporary_path.replace(temporary_path.with_suffix(".eml"))

    def list_messages(self, address: str) -> list[EmailMessage]:
        """Return the messages to `address`, newest first."""
        paths = sorted(self.get_directory(address).glob("*.eml"), reverse=True)
        return [message_from_bytes(path.read_bytes(), policy=policy.default) for path in paths]

    def get_directory(self, address: str) -> Path:
        return self.root_directory / hashlib.sha256(address.lower().encode()).hexdigest()
