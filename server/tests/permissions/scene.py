"""The records that a case of the access matrix acts on."""

from functools import cached_property
from uuid import UUID, uuid5

from tests.support.audio import build_audio_attachment, create_silence
from tests.support.changes import build_change, build_update_entry, create_id
from tests.support.media import build_file_attachment
from tests.support.signatures import build_request, build_signature
from tests.support.team import build_create_comment, invite_address
from tests.tasks.builders import build_create_task

# Every record of the scene holds this word, which must not reach anyone without access.
SECRET = "Confidential"
FILE_CONTENT = SECRET.encode()
TEMPLATE_FIELDS = {
    "name": "Weekly",
    "title": "",
    "logo": None,
    "columns": ["date", "title"],
    "header_color": "#1D4FD7",
    "orientation": "portrait",
}


class Scene:
    """Creates each record on first use.

    `author` is an admin while the records are made, and gets the role under test afterwards. A
    refusal therefore also shows that having made a record does not outlast a loss of access.
    """

    def __init__(self, owner, author):
        self.server = owner.server
        self.owner = owner
        self.author = author
        self.workspace_id = owner.workspace_id
        self.logbook_id = owner.create_logbook(f"{SECRET} logbook")
        self.tag = {"id": str(uuid5(UUID(self.workspace_id), SECRET.lower())), "label": SECRET}

    @cached_property
    def colleague(self):
        return self.owner.add_member("member", "Sam Ortiz")

    def create_entry(self, user, **content):
        return user.create_entry(self.logbook_id, title=f"{SECRET} entry", tags=[self.tag], **content)

    @cached_property
    def own_entry(self):
        return self.create_entry(self.author)

    @cached_property
    def colleague_entry(self):
        return self.create_entry(self.colleague)

    @cached_property
    def own_signed_entry(self):
        self.colleague.apply_change(build_signature(self.own_entry))
        return self.own_entry

    def delete_entry(self, user, entry):
        return user.apply_change(build_change("entry", "delete_entry", entry["id"]))

    def create_conflict(self):
        """Return the ID of a conflict that `author` has on the title of `own_entry`."""
        for title in (f"{SECRET} 1", f"{SECRET} 2"):
            self.author.push(build_update_entry(self.own_entry, title=title))
        return self.author.pull_records("conflict")[0]["id"]

    def register_file(self, user):
        """Return the ID of an attachment whose upload has not begun."""
        attachment = build_file_attachment(FILE_CONTENT)
        self.create_entry(user, attachments=[attachment])
        return attachment["id"]

    def upload_file(self):
        media_id = self.register_file(self.author)
        self.author.upload_media(media_id, FILE_CONTENT)
        return media_id

    def upload_clip(self):
        content = create_silence(duration_seconds=1)
        clip = build_audio_attachment(content, "audio/wav")
        self.create_entry(self.author, attachments=[clip])
        self.author.upload_media(clip["id"], content)
        return clip["id"]

    def create_comment(self, user):
        return user.apply_change(build_create_comment(self.own_entry, f"{SECRET} comment"))

    def create_notification(self):
        change = build_create_comment(self.own_entry, mentioned_users=[self.author])
        self.colleague.apply_change(change)
        return self.author.pull_records("notification")[0]["id"]

    def create_task(self, assignee):
        details = {
            "title": f"{SECRET} task",
            "repeat": {"frequency": "daily", "weekdays": [1, 2, 3, 4, 5, 6, 7], "end_date": None},
            "checklist": [{"id": create_id(), "text": "Compact"}],
        }
        return self.owner.apply_change(build_create_task(self.logbook_id, assignee, **details))

    @cached_property
    def own_task(self):
        return self.create_task(self.author)

    @cached_property
    def colleague_task(self):
        return self.create_task(self.colleague)

    def request_signature(self, requester, signer):
        return requester.apply_change(build_request(self.own_entry, signer))

    def create_template(self):
        change = build_change("report_template", "create_report_template", fields=TEMPLATE_FIELDS)
        return self.author.apply_change(change)["id"]

    def create_invitation(self):
        return invite_address(self.author, "omar@example.com")["id"]

    def build_report_request(self):
        """Ask for every entry that the caller may read."""
        self.create_entry(self.author)
        return {"workspace_id": self.workspace_id, "format": "xlsx", "filter": {}}

    def create_report(self, user):
        report = user.request("POST", "/reports", json=self.build_report_request()).raise_for_status().json()
        self.server.run_jobs()
        return report["id"]

    def create_export(self):
        export = self.author.request("POST", "/workspaces/{workspace_id}/exports").raise_for_status().json()
        self.server.run_jobs()
        return export["id"]
