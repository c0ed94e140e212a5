"""The operator's command line."""

import json
from collections.abc import Iterator
from contextlib import closing, contextmanager
from datetime import UTC, datetime
from typing import Annotated, Literal
from uuid import UUID

import typer

from jornada.app import create_routes
from jornada.billing.plans import get_plan
from jornada.errors import ApiError
from jornada.imports.cli import preview_import
from jornada.migration import migrate_database
from jornada.operations import administration
from jornada.production.environment import create_services, load_settings
from jornada.runtime import Runtime, Transaction
from jornada.workspaces.models import Workspace

# A pretty traceback prints local variables, which hold the settings' secrets.
cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@contextmanager
def begin_transaction() -> Iterator[Transaction]:
    settings = load_settings()
    try:
        with (
            closing(Runtime(settings, create_services(settings))) as runtime,
            runtime.begin_transaction() as transaction,
        ):
            yield transaction
    except ApiError as error:
        raise SystemExit(error.body.message) from None


def print_workspace(workspace: Workspace) -> None:
    typer.echo(f"{workspace.id}\t{get_plan(workspace)}\t{workspace.name}")


@cli.command("migrate")
def migrate_schema(database_url: Annotated[str | None, typer.Option(envvar="DATABASE_URL")] = None) -> None:
    """Upgrade the database to this release's schema."""
    migrate_database(database_url or load_settings().database_url)


@cli.command("list-workspaces")
def list_workspaces(owner_email: str) -> None:
    """Print the ID, plan and name of each workspace that an account owns."""
    with begin_transaction() as transaction:
        for workspace in administration.list_owned_workspaces(transaction.session, owner_email):
            print_workspace(workspace)


@cli.command("set-plan")
def set_plan(
    workspace_id: UUID,
    plan: Literal["free", "pro"],
    until: Annotated[
        datetime | None, typer.Option(formats=["%Y-%m-%d"], help="PRO ends as this day starts, in UTC.")
    ] = None,
) -> None:
    """Set a workspace's plan."""
    ends_at = until.replace(tzinfo=UTC) if until else None
    with begin_transaction() as transaction:
        workspace = administration.set_plan(transaction, workspace_id, is_pro=plan == "pro", ends_at=ends_at)
    print_workspace(workspace)


@cli.command("set-support-staff")
def set_support_staff(email: str, revoke: Annotated[bool, typer.Option("--revoke")] = False) -> None:
    """Give an account the support inbox, or take it away."""
    with begin_transaction() as transaction:
        administration.load_user(transaction.session, email).is_support_staff = not revoke
    typer.echo(f"{email} {'is not' if revoke else 'is'} support staff.")


@cli.command("print-openapi")
def print_openapi() -> None:
    """Print the API's OpenAPI document."""
    typer.echo(json.dumps(create_routes().openapi(), indent=2))


cli.command("preview-import")(preview_import)
