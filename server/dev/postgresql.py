"""Creates and drops databases on a PostgreSQL server."""

from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import Connection, NullPool, create_engine, text

from errata.database import parse_database_url


def replace_database_name(database_url: str, name: str) -> str:
    return parse_database_url(database_url).set(database=name).render_as_string(hide_password=False)


def create_database(database_url: str) -> None:
    """Create the database that `database_url` names, unless it exists."""
    name = str(parse_database_url(database_url).database)
    with connect_to_server(database_url) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if connection.scalar(query, {"name": name}) is None:
            quoted_name = connection.dialect.identifier_preparer.quote(name)
            connection.exec_driver_sql(f"CREATE DATABASE {quoted_name}")


def drop_database(database_url: str) -> None:
    name = str(parse_database_url(database_url).database)
    with connect_to_server(database_url) as connection:
        quoted_name = connection.dialect.identifier_preparer.quote(name)
        connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)")


@contextmanager
def connect_to_server(database_url: str) -> Iterator[Connection]:
    """Connect to the `postgres` maintenance database on the server of `database_url`."""
    engine = create_engine(
        replace_database_name(database_url, "postgres"),
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
        connect_args={"connect_timeout": 5},
    )
    with engine.connect() as connection:
        yield connection
