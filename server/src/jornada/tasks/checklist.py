"""The per-item merge of a checklist, shared with the app through `contracts/checklist.json`."""

from jornada.database import JsonObject

UNCHECKED: JsonObject = {"checked_by_id": None, "checked_at": None}


def merge_checklist(
    items: list[JsonObject], base_lines: list[JsonObject], new_lines: list[JsonObject]
) -> list[JsonObject]:
    """Apply an editor's additions, removals, renames and order, and keep what others did to `items`."""
    items_by_id = {item["id"]: item for item in items}
    base_texts = {line["id"]: line["text"] for line in base_lines}
    merged_items = []
    for line in new_lines:
        item = items_by_id.pop(line["id"], None)
        if line["text"] != base_texts.get(line["id"]):
            merged_items.append((item or UNCHECKED) | line)
        elif item is not None:
            merged_items.append(item)
    return merged_items + [item for item in items_by_id.values() if item["id"] not in base_texts]
