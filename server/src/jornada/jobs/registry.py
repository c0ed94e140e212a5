"""Every background job."""

from jornada.accounts import jobs as accounts_jobs
from jornada.entries import jobs as entries_jobs
from jornada.exports import jobs as exports_jobs
from jornada.imports import jobs as imports_jobs
from jornada.mail import jobs as mail_jobs
from jornada.media import jobs as media_jobs
from jornada.operations import jobs as operations_jobs
from jornada.reports import jobs as reports_jobs
from jornada.search import jobs as search_jobs
from jornada.tasks import jobs as tasks_jobs
from jornada.transcription import jobs as transcription_jobs

JOB_DEFINITIONS = {
    definition.name: definition
    for module in (
        accounts_jobs,
        entries_jobs,
        exports_jobs,
        imports_jobs,
        mail_jobs,
        media_jobs,
        operations_jobs,
        reports_jobs,
        search_jobs,
        tasks_jobs,
        transcription_jobs,
    )
    for definition in module.JOBS
}
