"""The demo workspace: a month in the life of a small civil works team."""

import json
from pathlib import Path
from uuid import UUID

from jornada.runtime import Runtime
from jornada.workspaces.models import Workspace
from jornada.workspaces.schemas import NewWorkspace
from jornada.workspaces.service import create_workspace
from jornada_dev import accounts

WORKSPACE_ID = UUID("6f0c2f0e-5b1d-4c39-9a55-1f6f1f0de000")
PEOPLE_PATH = Path(__file__).parents[3] / "demoPeople.json"


def create_demo_workspace(runtime: Runtime) -> None:
    with runtime.begin_snapshot() as session:
        if session.get(Workspace, WORKSPACE_ID) is not None:
            return
    owner, *others = json.loads(PEOPLE_PATH.read_text())
    owner_id = accounts.sign_in_user(runtime, owner["email"], owner["display_name"]).user.id
    with runtime.begin_transaction() as transaction:
        create_workspace(
            transaction,
            owner_id,
            NewWorkspace(
                id=WORKSPACE_ID, name="Ribera Works", logo=None, currency="EUR", time_zone="Europe/Madrid"
            ),
        )
    accounts.grant_pro_plan(runtime, WORKSPACE_ID)
    for person in others:
        user_id = accounts.sign_in_user(runtime, person["email"], person["display_name"]).user.id
        accounts.add_member(runtime, WORKSPACE_ID, user_id, person["role"])
