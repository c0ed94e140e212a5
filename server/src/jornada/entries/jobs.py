from jornada.jobs.definitions import JobDefinition

JOBS: list[JobDefinition] = []
