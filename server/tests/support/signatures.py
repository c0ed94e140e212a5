"""Builders of signature changes."""

from tests.support.changes import build_change
from tests.support.media import build_reference, create_image

SIGNATURE_PNG = create_image((300, 100), image_format="PNG")


def build_request(entry, signer):
    fields = {"entry_id": entry["id"], "logbook_id": entry["logbook_id"], "signer_id": signer.id}
    return build_change("signature", "request_signature", fields=fields)


def build_signature(entry, request_id=None, **overrides):
    """Sign the copy `entry`."""
    fields = {
        "entry_id": entry["id"],
        "logbook_id": entry["logbook_id"],
        "is_guest": False,
        "typed_name": "Luis Mora",
        "image": build_reference(SIGNATURE_PNG, "image/png"),
        "version_id": entry["version_id"],
        "entry_version": entry["version"],
        "snapshot": entry["content"],
        **overrides,
    }
    return build_change("signature", "sign_entry", request_id, fields)


def build_refusal(request, reason="The depth is wrong"):
    return build_change("signature", "decline_signature_request", request["id"], {"reason": reason})


def build_cancellation(request):
    return build_change("signature", "cancel_signature_request", request["id"])
