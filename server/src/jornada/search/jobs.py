from datetime import timedelta

from jornada.jobs.definitions import JobDefinition
from jornada.search.indexing import update_all_search_indexes

JOBS = [
    JobDefinition(
        name="update_search_indexes",
        run=update_all_search_indexes,
        max_attempt_count=1,
        interval=timedelta(minutes=1),
    )
]
