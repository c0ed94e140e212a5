"""Writes the demo through the API, as a team member's device would."""

import hashlib
from collections.abc import Sequence
from datetime import datetime, time, timedelta
from pathlib import Path
from typing import Any
from uuid import UUID, uuid4, uuid5
from zoneinfo import ZoneInfo

from fastapi.testclient import TestClient

from jornada.auth.schemas import SignInResult
from jornada.database import JsonObject
from jornada.schema_types import format_instant
from jornada.text import normalize_text
from jornada_dev.demo.canvas import HEIGHT, WIDTH
from jornada_dev.demo.pictures import draw_scene, draw_signature

WORKSPACE_ID = UUID("6f0c2f0e-5b1d-4c39-9a55-1f6f1f0de000")
# Synthesised with eSpeak NG.
VOICE_NOTE_PATH = Path(__file__).with_name("voice_note.m4a")
TIME_ZONE = ZoneInfo("Europe/Madrid")


def get_past_time(days_ago: int, clock: str) -> datetime:
    """Return `clock` on that day, or the same share of today's elapsed hours if `clock` is yet to come."""
    now = datetime.now(TIME_ZONE)
    moment = datetime.combine(now.date() - timedelta(days=days_ago), time.fromisoformat(clock), TIME_ZONE)
    if days_ago > 0 or now.hour >= 15:
        return moment
    midnight = datetime.combine(now.date(), time(), TIME_ZONE)
    return midnight + (now - midnight) * ((moment - midnight) / timedelta(hours=15))


class Author:
    def __init__(self, client: TestClient, session: SignInResult) -> None:
        self.client = client
        self.id = str(session.user.id)
        self.name = session.user.display_name
        self.headers = {"Authorization": f"Bearer {session.access_token}"}
        self.files_to_upload: dict[str, bytes] = {}

    def send_request(self, method: str, path: str, **options: Any) -> Any:
        return self.client.request(method, path, headers=self.headers, **options).raise_for_status().json()

    def apply_change(
        self,
        entity_type: str,
        operation: str,
        fields: JsonObject,
        *,
        at: datetime,
        entity_id: str | None = None,
    ) -> JsonObject:
        change = {
            "change_id": str(uuid4()),
            "entity_type": entity_type,
            "entity_id": entity_id or str(uuid4()),
            "operation": operation,
            "base_version": 0,
            "client_created_at": format_instant(at),
            "fields": fields,
        }
        [result] = self.send_request(
            "POST", "/sync/push", json={"workspace_id": str(WORKSPACE_ID), "changes": [change]}
        )["results"]
        if result["error"] is not None:
            raise RuntimeError(f"The demo's {operation} was refused: {result['error']}")
        while self.files_to_upload:
            media_id, data = self.files_to_upload.popitem()
            self.send_request(
                "PUT", f"/media/{media_id}?workspace_id={WORKSPACE_ID}&offset=0", files={"chunk": data}
            )
        record: JsonObject = result["record"]
        return record

    def add_file(self, data: bytes, mime: str) -> JsonObject:
        """Return a reference to `data`, which uploads after the next change."""
        media_id = str(uuid4())
        self.files_to_upload[media_id] = data
        return {"id": media_id, "mime": mime, "bytes": len(data), "sha256": hashlib.sha256(data).hexdigest()}

    def add_photo(self, scene: str, comment: str = "") -> JsonObject:
        photo = {"type": "photo", "width": WIDTH, "height": HEIGHT, "marked_from_id": None, "marks": []}
        return self.add_file(draw_scene(scene), "image/jpeg") | photo | {"comment": comment}

    def add_voice_note(self) -> JsonObject:
        clip = {
            "type": "audio",
            "comment": "",
            "duration_ms": 5300,
            "waveform": [25 + index * index * 37 % 70 for index in range(48)],
            "corrected_transcript": "Formation is dry and firm. Blinding can go in tomorrow at seven.",
        }
        return self.add_file(VOICE_NOTE_PATH.read_bytes(), "audio/mp4") | clip

    def create_entry(
        self, logbook_id: str, at: datetime, title: str, *, tags: Sequence[str] = (), **content: Any
    ) -> JsonObject:
        offset = at.utcoffset() or timedelta()
        defaults = {
            "occurred": {"at": format_instant(at), "utc_offset_minutes": offset // timedelta(minutes=1)},
            "title": title,
            "text": "",
            "details": {"kind": "general"},
            "money": None,
            "supplier": "",
            "responsible_id": None,
            "progress": None,
            "tags": [{"id": str(uuid5(WORKSPACE_ID, normalize_text(tag))), "label": tag} for tag in tags],
            "attachments": [],
        }
        return self.apply_change(
            "entry", "create_entry", {"logbook_id": logbook_id, "content": defaults | content}, at=at
        )

    def edit_entry(self, entry: JsonObject, at: datetime, **new_values: Any) -> JsonObject:
        edits = {
            name: {"base_value": entry["content"][name], "new_value": value}
            for name, value in new_values.items()
        }
        return self.apply_change("entry", "update_entry", edits, at=at, entity_id=entry["id"])

    def add_comment(
        self, entry: JsonObject, at: datetime, text: str, mentioned: Sequence["Author"] = ()
    ) -> None:
        target = {"logbook_id": entry["logbook_id"], "target_type": "entry", "target_id": entry["id"]}
        comment = {"text": text, "mentioned_user_ids": [person.id for person in mentioned]}
        self.apply_change("comment", "create_comment", target | comment, at=at)

    def request_signature(self, entry: JsonObject, at: datetime, signer: "Author") -> None:
        fields = {"entry_id": entry["id"], "logbook_id": entry["logbook_id"], "signer_id": signer.id}
        self.apply_change("signature", "request_signature", fields, at=at)

    def sign_entry(self, entry: JsonObject, at: datetime) -> None:
        fields = {
            "entry_id": entry["id"],
            "logbook_id": entry["logbook_id"],
            "is_guest": False,
            "typed_name": self.name,
            "image": self.add_file(draw_signature(self.name), "image/png"),
            "version_id": entry["version_id"],
            "entry_version": entry["version"],
            "snapshot": entry["content"],
        }
        self.apply_change("signature", "sign_entry", fields, at=at)
