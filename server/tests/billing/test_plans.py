from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from datetime import datetime, timedelta

import pytest

from jornada.database import get_current_time
from jornada.workspaces.models import Workspace
from tests.support.changes import build_create_entry, build_create_logbook, build_update_entry
from tests.support.rows import update_rows

VALID_RECEIPT = "test-store:1"


@pytest.fixture
def owner(server):
    return server.create_owner(plan="free")


def start_trial(user):
    return user.request("POST", "/workspaces/{workspace_id}/trial")


def redeem_receipt(user, receipt=VALID_RECEIPT):
    return user.request("POST", "/workspaces/{workspace_id}/purchases", json={"receipt": receipt})


def pull_plan(user):
    return user.pull()["workspace"]["plan"]


def create_logbooks(owner, count):
    return [owner.create_logbook(f"Site {index}") for index in range(count)]


def end_trial(server):
    update_rows(server, Workspace, trial_ends_at=get_current_time() - timedelta(seconds=1))


def test_a_fourth_logbook_is_held_on_the_free_plan(owner):
    create_logbooks(owner, 3)
    [result] = owner.push(build_create_logbook())
    assert (result["status"], result["error"]["code"]) == (402, "logbook_limit_reached")
    assert len(owner.pull_records("logbook")) == 3


def test_two_devices_racing_for_the_third_logbook_lose_no_entry(owner):
    create_logbooks(owner, 2)
    logbook_changes = [build_create_logbook(), build_create_logbook()]
    batches = [(change, build_create_entry(change["entity_id"])) for change in logbook_changes]

    with ThreadPoolExecutor() as executor:
        results = list(executor.map(lambda batch: owner.push(*batch), batches))
    start_trial(owner)
    for batch in batches:
        owner.push(*batch)

    assert sorted([result["status"] for result in batch] for batch in results) == [[200, 200], [402, 424]]
    assert len(owner.pull_records("entry")) == 2


def test_the_trial_lasts_14_days(owner):
    workspace = start_trial(owner).json()
    remaining_time = datetime.fromisoformat(workspace["trial_ends_at"]) - get_current_time()
    assert (workspace["plan"], round(remaining_time / timedelta(days=1))) == ("pro_trial", 14)


def test_a_repeated_request_does_not_extend_the_trial(owner):
    assert start_trial(owner).json()["trial_ends_at"] == start_trial(owner).json()["trial_ends_at"]


def test_an_ended_trial_cannot_start_again(server, owner):
    end_trial(server)
    assert (start_trial(owner).json()["code"], pull_plan(owner)) == ("trial_already_used", "free")


@pytest.mark.parametrize("change_plan", [start_trial, redeem_receipt])
def test_an_admin_cannot_change_the_plan(owner, change_plan):
    assert change_plan(owner.add_member("admin")).json()["code"] == "permission_denied"


def test_logbooks_past_the_limit_stay_editable_after_the_trial(server, owner):
    start_trial(owner)
    entry = owner.create_entry(create_logbooks(owner, 5)[-1])
    end_trial(server)

    results = owner.push(build_update_entry(entry, title="Footing poured"), build_create_logbook())

    assert [result["status"] for result in results] == [200, 402]
    assert len(owner.pull_records("logbook")) == 5


def test_a_verified_purchase_grants_pro(owner):
    assert (redeem_receipt(owner).json()["plan"], pull_plan(owner)) == ("pro", "pro")


def test_a_receipt_can_be_restored_in_its_own_workspace(owner):
    redeem_receipt(owner)
    assert redeem_receipt(owner).json()["plan"] == "pro"


def test_a_receipt_pays_for_one_workspace_only(server, owner):
    redeem_receipt(owner)
    other_owner = server.create_owner(plan="free")
    assert (redeem_receipt(other_owner).json()["code"], pull_plan(other_owner)) == ("purchase_in_use", "free")


def test_a_receipt_that_the_store_refuses_changes_nothing(owner):
    assert (redeem_receipt(owner, "forged").json()["code"], pull_plan(owner)) == (
        "purchase_not_verified",
        "free",
    )


def test_no_receipt_changes_the_plan_without_a_verifier(server, owner):
    server.runtime.services = replace(server.runtime.services, purchase_verifier=None)
    assert (redeem_receipt(owner).json()["code"], pull_plan(owner)) == ("purchases_unavailable", "free")


def test_the_production_entry_point_refuses_the_receipt_of_the_fake_store(deployment):
    owner = deployment.start_api().create_owner(plan="free")
    assert (redeem_receipt(owner).json()["code"], pull_plan(owner)) == ("purchases_unavailable", "free")


def test_a_purchase_does_not_shorten_an_unlimited_subscription(server):
    assert redeem_receipt(server.create_owner(plan="pro")).json()["pro_ends_at"] is None


def test_an_expired_subscription_returns_to_the_free_plan(server, owner):
    redeem_receipt(owner)
    update_rows(server, Workspace, pro_ends_at=get_current_time() - timedelta(seconds=1))
    assert pull_plan(owner) == "free"
