"""Who may call each route. A key is the method and the path, then the variant of the case."""

from jornada.workspaces.models import Workspace
from tests.imports.support import build_csv, run_import, upload_draft
from tests.permissions.callers import ADMINS, EVERYONE, MEMBERS, NOBODY, OWNER, READERS, WRITERS
from tests.permissions.scene import FILE_CONTENT, SECRET
from tests.support.changes import create_id
from tests.support.rows import update_rows

# These need no access token.
PUBLIC_ROUTES = {
    "GET /health",
    "GET /ready",
    "POST /auth/request",
    "POST /auth/verify",
    "POST /auth/refresh",
    "POST /auth/sign-out",
}

WORKSPACE_SETTINGS = {"name": "Renamed", "logo": None, "currency": "EUR", "time_zone": "UTC"}
CSV_CONTENT = build_csv("Date,Title", f"2027-01-11,{SECRET} row")
GRANT = {"role": "viewer", "logbook_ids": None}
TRAINING = {
    "topic": "team",
    "preferred_date": "2027-02-01",
    "time_of_day": "morning",
    "time_zone": "UTC",
    "phone": "",
}


def build_no_arguments(scene):
    return {}


def build_workspace_query(scene, **arguments):
    return {"params": {"workspace_id": scene.workspace_id}, **arguments}


def build_upload(scene, uploader):
    return {
        "media_id": scene.register_file(uploader),
        "params": {"workspace_id": scene.workspace_id, "offset": 0},
        "files": {"chunk": FILE_CONTENT},
    }


def build_own_report_request(scene):
    return build_workspace_query(scene, report_id=scene.create_report(scene.author))


def build_colleague_report_request(scene):
    return build_workspace_query(scene, report_id=scene.create_report(scene.colleague))


def build_report_listing(scene):
    scene.create_report(scene.author)
    return build_workspace_query(scene)


def build_import_upload(scene):
    return {
        "params": {"logbook_id": scene.logbook_id, "file_name": "diary.csv"},
        "files": {"file": CSV_CONTENT},
    }


def build_import_draft_request(scene):
    return {"import_id": upload_draft(scene.author, scene.logbook_id, CSV_CONTENT), "json": {}}


def build_pull(scene):
    scene.create_comment(scene.author)
    scene.create_notification()
    scene.create_conflict()
    scene.create_task(scene.author)
    scene.request_signature(scene.colleague, scene.author)
    scene.upload_clip()
    return build_workspace_query(scene)


def build_search(scene):
    scene.create_comment(scene.author)
    return {"json": {"filter": {"text": SECRET}}}


def build_free_workspace_request(scene):
    update_rows(scene.server, Workspace, has_pro_subscription=False)
    return {}


def build_invitation_request(scene):
    return {"invitation_id": scene.create_invitation()}


def build_colleague_conversation_request(scene):
    return {"customer_id": scene.colleague.id}


# Each value is the callers who get a 2xx, and a function from the scene to the path parameters and
# the options of the request. `{workspace_id}` is always the scene's.
ROUTE_CASES = {
    # Account
    "GET /me": (EVERYONE, build_no_arguments),
    "PATCH /me": (EVERYONE, lambda scene: {"json": {"language": "es"}}),
    "DELETE /me": (EVERYONE, build_no_arguments),
    "GET /me/sessions": (EVERYONE, build_no_arguments),
    "DELETE /me/sessions": (EVERYONE, build_no_arguments),
    "DELETE /me/sessions/{session_id}": (EVERYONE, lambda scene: {"session_id": create_id()}),
    # Workspace and plan
    "GET /workspaces": (EVERYONE, build_no_arguments),
    "POST /workspaces": (EVERYONE, lambda scene: {"json": {**WORKSPACE_SETTINGS, "id": create_id()}}),
    "POST /workspaces, with an existing ID": (
        ADMINS,
        lambda scene: {"json": {**WORKSPACE_SETTINGS, "id": scene.workspace_id}},
    ),
    "PUT /workspaces/{workspace_id}": (ADMINS, lambda scene: {"json": WORKSPACE_SETTINGS}),
    "DELETE /workspaces/{workspace_id}": (OWNER, build_no_arguments),
    "POST /workspaces/{workspace_id}/trial": (OWNER, build_free_workspace_request),
    "POST /workspaces/{workspace_id}/purchases": (OWNER, lambda scene: {"json": {"receipt": "test-store:1"}}),
    # Sync
    "POST /sync/push": (MEMBERS, lambda scene: {"json": {"workspace_id": scene.workspace_id, "changes": []}}),
    "GET /sync/pull": (MEMBERS, build_pull),
    "GET /workspaces/{workspace_id}/entries/{entry_id}/versions": (
        READERS,
        lambda scene: {"entry_id": scene.own_entry["id"]},
    ),
    "POST /workspaces/{workspace_id}/search": (MEMBERS, build_search),
    # Media
    "PUT /media/{media_id}, own": (READERS, lambda scene: build_upload(scene, scene.author)),
    "PUT /media/{media_id}, a colleague's": (NOBODY, lambda scene: build_upload(scene, scene.colleague)),
    "HEAD /media/{media_id}": (
        READERS,
        lambda scene: build_workspace_query(scene, media_id=scene.upload_file()),
    ),
    "GET /media/{media_id}": (
        READERS,
        lambda scene: build_workspace_query(scene, media_id=scene.upload_file()),
    ),
    "POST /media/{media_id}/transcribe": (
        WRITERS,
        lambda scene: build_workspace_query(scene, media_id=scene.upload_clip()),
    ),
    # Reports
    "POST /reports": (MEMBERS, lambda scene: {"json": scene.build_report_request()}),
    "POST /report-scopes": (MEMBERS, lambda scene: {"json": scene.build_report_request()}),
    "GET /reports": (MEMBERS, build_report_listing),
    "GET /reports/{report_id}, own": (READERS, build_own_report_request),
    "GET /reports/{report_id}, a colleague's": (NOBODY, build_colleague_report_request),
    "GET /reports/{report_id}/file, own": (READERS, build_own_report_request),
    "GET /reports/{report_id}/file, a colleague's": (NOBODY, build_colleague_report_request),
    "POST /reports/{report_id}/retry, own": (READERS, build_own_report_request),
    "POST /reports/{report_id}/retry, a colleague's": (NOBODY, build_colleague_report_request),
    # Imports and exports
    "POST /workspaces/{workspace_id}/imports": (ADMINS, build_import_upload),
    "GET /workspaces/{workspace_id}/imports": (
        ADMINS,
        lambda scene: {"params": {"logbook_id": scene.logbook_id}},
    ),
    "POST /workspaces/{workspace_id}/imports/{import_id}/preview": (ADMINS, build_import_draft_request),
    "POST /workspaces/{workspace_id}/imports/{import_id}/start": (ADMINS, build_import_draft_request),
    "POST /workspaces/{workspace_id}/imports/{import_id}/undo": (
        ADMINS,
        lambda scene: {"import_id": run_import(scene.author, scene.logbook_id, CSV_CONTENT)["id"]},
    ),
    "POST /workspaces/{workspace_id}/exports": (ADMINS, build_no_arguments),
    "GET /workspaces/{workspace_id}/exports": (ADMINS, build_no_arguments),
    "GET /workspaces/{workspace_id}/exports/{export_id}/file": (
        ADMINS,
        lambda scene: {"export_id": scene.create_export()},
    ),
    # Team
    "GET /workspaces/{workspace_id}/members": (ADMINS, build_no_arguments),
    "PUT /workspaces/{workspace_id}/members/{user_id}": (
        ADMINS,
        lambda scene: {"user_id": scene.colleague.id, "json": GRANT},
    ),
    "DELETE /workspaces/{workspace_id}/members/{user_id}, a colleague": (
        ADMINS,
        lambda scene: {"user_id": scene.colleague.id},
    ),
    "DELETE /workspaces/{workspace_id}/members/{user_id}, leaving": (
        MEMBERS - OWNER,
        lambda scene: {"user_id": scene.author.id},
    ),
    "GET /workspaces/{workspace_id}/invitations": (ADMINS, build_no_arguments),
    "POST /workspaces/{workspace_id}/invitations": (
        ADMINS,
        lambda scene: {"json": {**GRANT, "emails": ["omar@example.com"]}},
    ),
    "POST /workspaces/{workspace_id}/invitations/{invitation_id}/resend": (ADMINS, build_invitation_request),
    "DELETE /workspaces/{workspace_id}/invitations/{invitation_id}": (ADMINS, build_invitation_request),
    "GET /invitations": (EVERYONE, build_no_arguments),
    "POST /invitations/{invitation_id}/accept, to another address": (NOBODY, build_invitation_request),
    "POST /invitations/{invitation_id}/decline, to another address": (NOBODY, build_invitation_request),
    # Support. No role of a workspace makes its holder support staff.
    "GET /support/conversations": (NOBODY, build_no_arguments),
    "GET /support/conversations/{customer_id}, a colleague's": (NOBODY, build_colleague_conversation_request),
    "POST /support/conversations/{customer_id}/read, a colleague's": (
        NOBODY,
        build_colleague_conversation_request,
    ),
    "POST /support/conversations/{customer_id}/messages, a colleague's": (
        NOBODY,
        lambda scene: {"customer_id": scene.colleague.id, "json": {"id": create_id(), "text": "Hello"}},
    ),
    "POST /support/training-requests": (
        EVERYONE,
        lambda scene: {"json": {"id": create_id(), "text": "", "training": TRAINING}},
    ),
}
