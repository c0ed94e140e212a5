"""Who may push each operation. A key is the operation, then the variant of the case."""

from tests.permissions.callers import ADMINS, MEMBERS, NOBODY, WRITERS
from tests.permissions.scene import TEMPLATE_FIELDS
from tests.support.changes import build_change, build_create_entry, build_create_logbook, build_update_entry
from tests.support.signatures import build_cancellation, build_refusal, build_request, build_signature
from tests.support.team import build_create_comment
from tests.tasks.builders import build_check_item, build_create_task, build_task_change, build_update_task


def build_edit(field_name, base_value, new_value):
    return {field_name: {"base_value": base_value, "new_value": new_value}}


def build_entry_change(operation, entry, fields=None):
    return build_change("entry", operation, entry["id"], fields, base_version=entry["version"])


def build_restore(entry):
    return build_entry_change("restore_entry", entry, build_edit("text", "", "Earlier text"))


def build_reopening(scene):
    scene.owner.apply_change(build_task_change(scene.own_task, "cancel_task"))
    return build_task_change(scene.own_task, "reopen_task", undone_entry_ids=[])


def build_tag_update(scene):
    [tag] = scene.own_entry["content"]["tags"]
    return build_change("tag", "update_tag", tag["id"], build_edit("archived", False, True))


# Each value is the callers whose change is applied, and a function from the scene to the change.
OPERATION_CASES = {
    "create_logbook": (ADMINS, lambda scene: build_create_logbook()),
    "update_logbook": (
        ADMINS,
        lambda scene: build_change(
            "logbook", "update_logbook", scene.logbook_id, build_edit("archived", False, True)
        ),
    ),
    "delete_logbook": (ADMINS, lambda scene: build_change("logbook", "delete_logbook", scene.logbook_id)),
    "update_tag": (ADMINS, build_tag_update),
    "create_entry": (WRITERS, lambda scene: build_create_entry(scene.logbook_id)),
    "update_entry, own": (WRITERS, lambda scene: build_update_entry(scene.own_entry, text="Edited")),
    "update_entry, signed": (ADMINS, lambda scene: build_update_entry(scene.own_signed_entry, text="Edited")),
    "update_entry, a colleague's": (
        ADMINS,
        lambda scene: build_update_entry(scene.colleague_entry, text="Edited"),
    ),
    "restore_entry, own": (WRITERS, lambda scene: build_restore(scene.own_entry)),
    "restore_entry, signed": (ADMINS, lambda scene: build_restore(scene.own_signed_entry)),
    "restore_entry, a colleague's": (ADMINS, lambda scene: build_restore(scene.colleague_entry)),
    "resolve_conflicts": (
        WRITERS,
        lambda scene: build_entry_change(
            "resolve_conflicts",
            scene.own_entry,
            {"conflict_ids": [scene.create_conflict()], "edits": build_edit("text", "", "Chosen")},
        ),
    ),
    "delete_entry, own": (WRITERS, lambda scene: build_entry_change("delete_entry", scene.own_entry)),
    "delete_entry, signed": (
        ADMINS,
        lambda scene: build_entry_change("delete_entry", scene.own_signed_entry),
    ),
    "delete_entry, a colleague's": (
        ADMINS,
        lambda scene: build_entry_change("delete_entry", scene.colleague_entry),
    ),
    "undelete_entry, own deletion": (
        WRITERS,
        lambda scene: build_entry_change("undelete_entry", scene.delete_entry(scene.author, scene.own_entry)),
    ),
    "undelete_entry, a colleague's": (
        ADMINS,
        lambda scene: build_entry_change(
            "undelete_entry", scene.delete_entry(scene.colleague, scene.colleague_entry)
        ),
    ),
    "create_comment, on an entry": (WRITERS, lambda scene: build_create_comment(scene.colleague_entry)),
    "create_comment, on a signed entry": (
        WRITERS,
        lambda scene: build_create_comment(scene.own_signed_entry),
    ),
    "create_comment, on own task": (WRITERS, lambda scene: build_create_comment(scene.own_task)),
    "create_comment, on a colleague's task": (
        ADMINS,
        lambda scene: build_create_comment(scene.colleague_task),
    ),
    "delete_comment, own": (
        WRITERS,
        lambda scene: build_change("comment", "delete_comment", scene.create_comment(scene.author)["id"]),
    ),
    "delete_comment, a colleague's": (
        ADMINS,
        lambda scene: build_change("comment", "delete_comment", scene.create_comment(scene.colleague)["id"]),
    ),
    "read_notification": (
        MEMBERS,
        lambda scene: build_change("notification", "read_notification", scene.create_notification()),
    ),
    "request_signature": (WRITERS, lambda scene: build_request(scene.own_entry, scene.colleague)),
    "sign_entry": (WRITERS, lambda scene: build_signature(scene.colleague_entry)),
    "sign_entry, a request to a colleague": (
        NOBODY,
        lambda scene: build_signature(
            scene.own_entry, scene.request_signature(scene.author, scene.colleague)["id"]
        ),
    ),
    "decline_signature_request, own": (
        WRITERS,
        lambda scene: build_refusal(scene.request_signature(scene.colleague, scene.author)),
    ),
    "decline_signature_request, a colleague's": (
        NOBODY,
        lambda scene: build_refusal(scene.request_signature(scene.author, scene.colleague)),
    ),
    "cancel_signature_request, own": (
        WRITERS,
        lambda scene: build_cancellation(scene.request_signature(scene.author, scene.colleague)),
    ),
    "cancel_signature_request, a colleague's": (
        ADMINS,
        lambda scene: build_cancellation(scene.request_signature(scene.colleague, scene.owner)),
    ),
    "create_task": (ADMINS, lambda scene: build_create_task(scene.logbook_id, scene.colleague)),
    "update_task": (
        ADMINS,
        lambda scene: build_update_task(scene.own_task, instructions="Dig"),
    ),
    "check_task_item, own": (WRITERS, lambda scene: build_check_item(scene.own_task, 0)),
    "check_task_item, a colleague's": (ADMINS, lambda scene: build_check_item(scene.colleague_task, 0)),
    "skip_task": (ADMINS, lambda scene: build_task_change(scene.own_task, "skip_task")),
    "end_task_series": (ADMINS, lambda scene: build_task_change(scene.own_task, "end_task_series")),
    "cancel_task": (ADMINS, lambda scene: build_task_change(scene.own_task, "cancel_task")),
    "reopen_task": (ADMINS, build_reopening),
    "create_report_template": (
        ADMINS,
        lambda scene: build_change("report_template", "create_report_template", fields=TEMPLATE_FIELDS),
    ),
    "update_report_template": (
        ADMINS,
        lambda scene: build_change(
            "report_template",
            "update_report_template",
            scene.create_template(),
            build_edit("title", "", "Log"),
        ),
    ),
    "delete_report_template": (
        ADMINS,
        lambda scene: build_change("report_template", "delete_report_template", scene.create_template()),
    ),
}
