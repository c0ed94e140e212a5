from datetime import timedelta

from jornada.jobs.definitions import JobDefinition
from jornada.reports.generation import delete_expired_reports, generate_report, record_report_failure
from jornada.reports.service import GENERATE_REPORT_JOB

JOBS = [
    JobDefinition(name=GENERATE_REPORT_JOB, run=generate_report, record_failure=record_report_failure),
    JobDefinition(name="delete_expired_reports", run=delete_expired_reports, interval=timedelta(hours=1)),
]
