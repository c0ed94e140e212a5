"""The complete schema, for Alembic."""

import jornada.activity.models
import jornada.auth.models
import jornada.billing.models
import jornada.comments.models
import jornada.entries.models
import jornada.exports.models
import jornada.imports.models
import jornada.jobs.models
import jornada.logbooks.models
import jornada.media.models
import jornada.reports.models
import jornada.search.models
import jornada.signatures.models
import jornada.support.models
import jornada.sync.models
import jornada.tags.models
import jornada.tasks.models
import jornada.team.models
import jornada.workspaces.models
from jornada.database import Base

__all__ = ["jornada", "metadata"]

metadata = Base.metadata
