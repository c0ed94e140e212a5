"""The demo workspace: a month in the life of a small civil works team."""

import json
from pathlib import Path
from uuid import UUID

from fastapi.testclient import TestClient
from sqlalchemy import select

from jornada.auth.models import User
from jornada.runtime import Runtime
from jornada_dev import accounts
from jornada_dev.demo import records
from jornada_dev.demo.author import TIME_ZONE, WORKSPACE_ID, Author, get_past_time

PEOPLE_PATH = Path(__file__).parents[3] / "demoPeople.json"
LOGBOOKS = (
    ("Equipment checks", "tools", "general", records.record_equipment),
    ("Gate visitors", "people", "people", records.record_visitors),
    ("Yard stock", "inventory", "inventory", records.record_stock),
    ("North Bridge site", "construction", "general", records.record_site),
)


def create_demo_workspace(client: TestClient, runtime: Runtime) -> None:
    people = json.loads(PEOPLE_PATH.read_text())
    with runtime.begin_snapshot() as session:
        if session.scalar(select(User.id).where(User.email.in_(person["email"] for person in people))):
            return
    with runtime.begin_transaction() as transaction:
        # An avatar's colour comes from the ID, and these IDs give five different ones.
        transaction.session.add_all(
            User(id=UUID(person["id"]), email=person["email"], display_name=person["display_name"])
            for person in people
        )
    ana, dana, luis, sam, julia = (
        Author(client, accounts.sign_in_user(runtime, person["email"], person["display_name"]))
        for person in people
    )
    settings = {"name": "Ribera Works", "logo": None, "currency": "EUR", "time_zone": TIME_ZONE.key}
    ana.send_request("POST", "/workspaces", json={"id": str(WORKSPACE_ID), **settings})
    accounts.grant_pro_plan(runtime, WORKSPACE_ID)
    for author, person in zip((dana, luis, sam), people[1:], strict=False):
        accounts.add_member(runtime, WORKSPACE_ID, UUID(author.id), person["role"])

    logbook_ids = {}
    for name, icon, logbook_type, record_entries in LOGBOOKS:
        fields = {"name": name, "icon": icon, "type": logbook_type}
        logbook_ids[name] = ana.apply_change(
            "logbook", "create_logbook", fields, at=get_past_time(30, "08:00")
        )["id"]
        record_entries(records.Team(ana, dana, luis, sam), logbook_ids[name])

    accounts.add_member(
        runtime, WORKSPACE_ID, UUID(julia.id), "viewer", [UUID(logbook_ids["North Bridge site"])]
    )
    template = {
        "name": "Weekly site report",
        "title": "Weekly site report",
        "logo": None,
        "columns": ["number", "date", "title", "responsible", "amount"],
        "header_color": "#1D4FD7",
        "orientation": "portrait",
    }
    ana.apply_change("report_template", "create_report_template", template, at=get_past_time(20, "17:00"))
    invitation = {"emails": ["omar@example.com"], "role": "member", "logbook_ids": None}
    ana.send_request("POST", f"/workspaces/{WORKSPACE_ID}/invitations", json=invitation)
