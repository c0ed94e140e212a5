"""Creates and drops the databases of development and tests."""

from sqlalchemy import Engine, NullPool, create_engine, make_url, text

from jornada.migration import migrate_database


def create_maintenance_engine(database_url: str) -> Engine:
    url = make_url(database_url).set(drivername="postgresql+psycopg", database="postgres")
    return create_engine(url, isolation_level="AUTOCOMMIT", poolclass=NullPool)


def create_database(database_url: str) -> None:
    """Create the database at `database_url` if it is absent."""
    name = str(make_url(database_url).database)
    with create_maintenance_engine(database_url).connect() as connection:
        if not connection.scalar(text("SELECT 1 FROM pg_database WHERE datname = :name"), {"name": name}):
            connection.exec_driver_sql(
                f"CREATE DATABASE {connection.dialect.identifier_preparer.quote(name)}"
            )


def prepare_database(database_url: str) -> None:
    create_database(database_url)
    migrate_database(database_url)


def restore_database(database_url: str, dump_sql: str) -> None:
    """Create the database from the output of `pg_dump --inserts`."""
    create_database(database_url)
    url = make_url(database_url).set(drivername="postgresql+psycopg")
    with create_engine(url, poolclass=NullPool).begin() as connection:
        connection.execution_options(no_parameters=True).exec_driver_sql(dump_sql)


def drop_database(database_url: str) -> None:
    name = str(make_url(database_url).database)
    with create_maintenance_engine(database_url).connect() as connection:
        quoted_name = connection.dialect.identifier_preparer.quote(name)
        connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)")
