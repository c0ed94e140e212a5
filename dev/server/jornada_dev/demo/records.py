"""What the demo team recorded. Each function fills one logbook."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import uuid4

from jornada.database import JsonObject
from jornada_dev.demo.author import TIME_ZONE, Author, get_past_time


@dataclass(frozen=True)
class Team:
    ana: Author
    dana: Author
    luis: Author
    sam: Author


def build_money(amount: str, direction: str = "cost") -> JsonObject:
    return {"amount": amount, "direction": direction, "currency": "EUR"}


def create_task(
    team: Team,
    logbook_id: str,
    title: str,
    assignee: Author,
    *,
    due_in_days: int,
    duration_days: int = 0,
    due_time: str | None = None,
    is_weekly: bool = False,
    checklist: Sequence[str] = (),
) -> JsonObject:
    due_date = datetime.now(TIME_ZONE).date() + timedelta(days=due_in_days)
    fields = {
        "logbook_id": logbook_id,
        "title": title,
        "instructions": "",
        "assignee_id": assignee.id,
        "schedule": {
            "start_date": str(due_date - timedelta(days=duration_days)) if duration_days else None,
            "due_date": str(due_date),
            "due_time": due_time,
            "time_zone": TIME_ZONE.key,
        },
        "repeat": {"frequency": "weekly", "weekdays": [due_date.isoweekday()], "end_date": None}
        if is_weekly
        else None,
        "checklist": [{"id": str(uuid4()), "text": text} for text in checklist],
    }
    return team.dana.apply_change("task", "create_task", fields, at=get_past_time(9, "08:00"))


def record_site_month(team: Team, logbook_id: str) -> None:
    ana, dana, luis, sam = team.ana, team.dana, team.luis, team.sam
    for author, days_ago, clock, title, text, tag, scene in (
        (
            ana,
            29,
            "08:00",
            "Site handed over",
            "Boundary walked with the client. Keys received.",
            "Visit",
            "survey",
        ),
        (
            luis,
            27,
            "10:30",
            "Topsoil stripped on the north bank",
            "Stockpiled by the gate for reuse.",
            "Earthworks",
            "loading",
        ),
        (
            sam,
            24,
            "07:45",
            "Toolbox talk: working near water",
            "Nine attended. Life rings checked.",
            "Safety",
            None,
        ),
        (
            luis,
            22,
            "15:10",
            "West piers struck",
            "Good finish on all faces, no honeycombing.",
            "Concrete",
            "bridge",
        ),
        (dana, 20, "09:20", "Rain stopped work", "42 mm overnight. Pumps ran until 13:00.", "Delay", None),
        (
            sam,
            17,
            "11:00",
            "First deck beams lifted",
            "Four beams set. Wind stayed under 20 km/h.",
            "Equipment",
            "crane",
        ),
        (
            ana,
            13,
            "16:00",
            "Cube results at 7 days",
            "31.5, 32.0 and 30.8 MPa. All above target.",
            "Concrete",
            None,
        ),
        (luis, 10, "12:15", "Spoil hauled to the tip", "Eleven loads, about 130 m³.", "Earthworks", "truck"),
    ):
        photos = [author.add_photo(scene)] if scene else []
        author.create_entry(
            logbook_id, get_past_time(days_ago, clock), title, text=text, tags=[tag], attachments=photos
        )
    for days_ago, title, money, supplier in (
        (9, "Crane hire, two days", build_money("1860.00"), "Grúas del Norte"),
        (8, "Concrete C30, 24 m³", build_money("2352.00"), "Hormigones Ribera"),
        (7, "Stage payment 3", build_money("18400.00", "income"), ""),
    ):
        dana.create_entry(logbook_id, get_past_time(days_ago, "08:10"), title, money=money, supplier=supplier)


def record_haul_road(team: Team, logbook_id: str) -> None:
    steps = ["Strip topsoil", "Lay sub-base", "Grade to fall", "Compact", "Clear the drain"]
    task = create_task(
        team, logbook_id, "Grade the haul road", team.sam, due_in_days=-1, duration_days=6, checklist=steps
    )
    reports = ((6, 15, "Haul road stripped"), (5, 30, "Sub-base laid"), (3, 60, "Haul road graded"))
    for (days_ago, percent, title), item in zip(reports, task["checklist"], strict=False):
        at = get_past_time(days_ago, "13:30")
        team.sam.apply_change(
            "task",
            "check_task_item",
            {"item_id": item["id"], "is_checked": True},
            at=at,
            entity_id=task["id"],
        )
        photos = [team.sam.add_photo("loading")] if percent == 60 else []
        team.sam.create_entry(
            logbook_id, at, title, progress={"task_id": task["id"], "percent": percent}, attachments=photos
        )


def record_site_today(team: Team, logbook_id: str) -> None:
    ana, dana, luis = team.ana, team.dana, team.luis
    crane = luis.create_entry(
        logbook_id,
        get_past_time(3, "16:45"),
        "Crane set up at the north gate",
        text="Outriggers on mats. Load test witnessed.",
        tags=["Equipment"],
        attachments=[luis.add_photo("crane")],
    )
    ana.sign_entry(crane, get_past_time(3, "17:05"))
    rebar = luis.create_entry(
        logbook_id,
        get_past_time(1, "10:20"),
        "Rebar fixed in the west footing",
        text="Cover checked at 50 mm. Ready for inspection.",
        tags=["Concrete"],
        attachments=[luis.add_photo("footing", "Starter bars, pier 2")],
    )
    luis.request_signature(rebar, get_past_time(1, "10:25"), ana)
    dana.create_entry(
        logbook_id,
        get_past_time(0, "08:12"),
        "Diesel, 420 L",
        tags=["Fuel"],
        money=build_money("612.40"),
        supplier="Combustibles Vega",
    )

    task = create_task(team, logbook_id, "Excavate east footing", ana, due_in_days=0, duration_days=3)
    photos = (
        ("footing", "Grid C4, looking north"),
        ("truck", "Spoil to the stockpile"),
        ("bridge", "Piers from the east bank"),
        ("survey", "Levels checked"),
    )
    footing = ana.create_entry(
        logbook_id,
        get_past_time(0, "11:05"),
        "East footing excavated to level",
        text="Reached −2.40 m across the full footing.",
        tags=["Earthworks"],
        responsible_id=luis.id,
        progress={"task_id": task["id"], "percent": 100},
        attachments=[*(ana.add_photo(*photo) for photo in photos), ana.add_voice_note()],
    )
    footing = ana.edit_entry(
        footing, get_past_time(0, "11:20"), text="Reached −2.40 m across the full footing. No water found."
    )
    dana.sign_entry(footing, get_past_time(0, "12:40"))
    luis.add_comment(footing, get_past_time(0, "12:52"), "@Ana Ruiz the pump is booked for 07:00.", [ana])
    luis.create_entry(
        logbook_id,
        get_past_time(0, "14:20"),
        "Hydraulic leak on the excavator",
        text="Boom hose split at the coupling. Machine parked, spill kit down. Fitter is due at 16:00.",
        tags=["Equipment", "Delay"],
        responsible_id=luis.id,
        attachments=[luis.add_photo("excavator", "Hose on the boom"), luis.add_photo("loading")],
    )


def record_site(team: Team, logbook_id: str) -> None:
    record_site_month(team, logbook_id)
    record_haul_road(team, logbook_id)
    record_site_today(team, logbook_id)
    create_task(
        team,
        logbook_id,
        "Scaffold inspection",
        team.luis,
        due_in_days=0,
        due_time="17:00",
        is_weekly=True,
        checklist=["Base plates", "Ties", "Guard rails", "Tag updated"],
    )
    create_task(team, logbook_id, "Pour east footing", team.ana, due_in_days=3, duration_days=4)
    create_task(team, logbook_id, "Strike formwork on pier 3", team.luis, due_in_days=4)
    create_task(team, logbook_id, "Backfill the west abutment", team.sam, due_in_days=8, duration_days=5)


def record_stock(team: Team, logbook_id: str) -> None:
    for days_ago, item_name, quantity, unit, direction in (
        (26, "Cement 25 kg", "120", "bags", "in"),
        (25, "Rebar 16 mm", "4.5", "t", "in"),
        (21, "Cement 25 kg", "36", "bags", "out"),
        (18, "Formwork panels", "48", "units", "in"),
        (12, "Rebar 16 mm", "2.75", "t", "out"),
        (8, "Formwork panels", "30", "units", "out"),
        (4, "Cement 25 kg", "52", "bags", "out"),
        (1, "Cement 25 kg", "80", "bags", "in"),
    ):
        movement = {
            "kind": "item_movement",
            "item_name": item_name,
            "sku": "",
            "quantity": quantity,
            "unit": unit,
            "direction": direction,
        }
        photos = [team.dana.add_photo("pallets")] if days_ago == 1 else []
        title = f"{item_name} {'delivered' if direction == 'in' else 'issued'}"
        team.dana.create_entry(
            logbook_id, get_past_time(days_ago, "09:40"), title, details=movement, attachments=photos
        )
    create_task(team, logbook_id, "Count cement bags", team.dana, due_in_days=0)


def record_visitors(team: Team, logbook_id: str) -> None:
    for days_ago, person_name, role, organization, purpose in (
        (19, "Elena Sanz", "Inspector", "City council", "Pier inspection"),
        (11, "Tom Becker", "Surveyor", "Topografía Alta", "Setting out"),
        (3, "Julia Paz", "Client", "Río Norte", "Progress walk"),
    ):
        person = {
            "kind": "person",
            "person_name": person_name,
            "role": role,
            "organization": organization,
            "purpose": purpose,
        }
        team.sam.create_entry(logbook_id, get_past_time(days_ago, "09:00"), person_name, details=person)


def record_equipment(team: Team, logbook_id: str) -> None:
    for days_ago, title, text in (
        (18, "Excavator, 500-hour service", "Oil and filters changed. Track tension adjusted."),
        (11, "Dump truck, weekly check", "Reversing alarm replaced."),
        (4, "Crane, weekly check", "Ropes, hook and limiter in order."),
    ):
        team.luis.create_entry(
            logbook_id, get_past_time(days_ago, "07:30"), title, text=text, tags=["Equipment"]
        )
