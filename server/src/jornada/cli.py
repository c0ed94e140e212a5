"""The operator's command line."""

import json
from typing import Annotated

import typer

from jornada.app import create_routes
from jornada.migration import migrate_database

DatabaseUrl = Annotated[str, typer.Option(envvar="DATABASE_URL")]

cli = typer.Typer(no_args_is_help=True)


@cli.command("migrate")
def migrate_schema(database_url: DatabaseUrl) -> None:
    """Upgrade the database to this release's schema."""
    migrate_database(database_url)


@cli.command("print-openapi")
def print_openapi() -> None:
    """Print the API's OpenAPI document."""
    typer.echo(json.dumps(create_routes().openapi(), indent=2))
