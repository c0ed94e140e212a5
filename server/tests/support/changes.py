"""Builders of changes and entry content, as JSON."""

from uuid import UUID, uuid4, uuid5

from jornada.database import get_current_time
from jornada.schema_types import format_instant
from jornada.text import normalize_text


def create_id():
    return str(uuid4())


def build_change(entity_type, operation, entity_id=None, fields=None, **overrides):
    return {
        "change_id": create_id(),
        "entity_type": entity_type,
        "entity_id": entity_id or create_id(),
        "operation": operation,
        "base_version": 0,
        "client_created_at": format_instant(get_current_time()),
        "fields": fields or {},
        **overrides,
    }


def build_content(**overrides):
    return {
        "occurred": {"at": "2027-01-11T10:05:00.000Z", "utc_offset_minutes": 60},
        "title": "Footing excavated",
        "text": "",
        "details": {"kind": "general"},
        "money": None,
        "supplier": "",
        "responsible_id": None,
        "progress": None,
        "tags": [],
        "attachments": [],
        **overrides,
    }


def build_create_logbook(name="North site", logbook_type="general"):
    return build_change(
        "logbook", "create_logbook", fields={"name": name, "icon": "book", "type": logbook_type}
    )


def build_create_entry(logbook_id, **content):
    return build_change(
        "entry", "create_entry", fields={"logbook_id": logbook_id, "content": build_content(**content)}
    )


def build_update_entry(entry, **new_values):
    """Build an edit of the server copy `entry`."""
    fields = {
        name: {"base_value": entry["content"][name], "new_value": value} for name, value in new_values.items()
    }
    return build_change("entry", "update_entry", entry["id"], fields, base_version=entry["version"])


def build_entry_action(operation, entry):
    """Build a change without fields, such as `delete_entry`."""
    return build_change("entry", operation, entry["id"], base_version=entry["version"])


def build_tag(workspace_id, label):
    return {"id": str(uuid5(UUID(workspace_id), normalize_text(label))), "label": label}


def list_statuses(results):
    return [result["status"] for result in results]
