"""The development API with small pull pages, and with the defect that `SIMULATED_DEFECT` names."""

import os
from itertools import chain

import orjson

from jornada.sync import pull, push
from jornada_dev.api import app

__all__ = ["app"]

# A simulated workspace has tens of records, so only small pages make a pull take several.
pull.MAX_PAGE_ROW_COUNT = 20


def disable_idempotency():
    push.load_outcomes = lambda context, changes: {}
    push.store_final_outcomes = lambda context, outcomes: None


def make_cursor_skip_rows():
    """Move the cursor of each full page past the first row of the next page."""
    load_page = pull.load_page

    def load_page_and_skip_a_row(session, access, since, clock_timestamp):
        page = load_page(session, access, since, clock_timestamp)
        next_page = load_page(session, access, int(page["next_since"]), clock_timestamp)
        records = chain.from_iterable(orjson.loads(orjson.dumps(next_page["records"])).values())
        next_since = min((record["changed_at"] for record in records), default=page["next_since"])
        return page | {"next_since": str(next_since)}

    pull.load_page = load_page_and_skip_a_row


DEFECTS = {"no_idempotency": disable_idempotency, "skipping_cursor": make_cursor_skip_rows}

if defect_name := os.environ.get("SIMULATED_DEFECT"):
    DEFECTS[defect_name]()
