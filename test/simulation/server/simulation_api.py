"""The development API with small pull pages, and with the defect that `SIMULATED_DEFECT` names."""

import os

from jornada.sync import pull, push
from jornada_dev.api import app

__all__ = ["app"]

# A simulated workspace has tens of records, so only small pages make a pull take several.
pull.MAX_PAGE_ROW_COUNT = 12


def disable_idempotency():
    push.load_outcomes = lambda context, changes: {}
    push.store_final_outcomes = lambda context, outcomes: None


def make_cursor_skip_rows():
    """Round a cursor up to the millisecond, which passes the other rows of that millisecond."""
    load_page = pull.load_page

    def load_page_with_rounded_cursor(*arguments):
        page = load_page(*arguments)
        return page | {"next_since": str((int(page["next_since"]) // 1000 + 1) * 1000)}

    pull.load_page = load_page_with_rounded_cursor


DEFECTS = {"no_idempotency": disable_idempotency, "skipping_cursor": make_cursor_skip_rows}

if defect_name := os.environ.get("SIMULATED_DEFECT"):
    DEFECTS[defect_name]()
