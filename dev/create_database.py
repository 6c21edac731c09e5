"""Create the database that DATABASE_URL names, unless it exists."""

import os
import sys

import psycopg
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict

CONNECT_TIMEOUT_SECONDS = 5


def create_database(database_url: str) -> None:
    try:
        psycopg.connect(database_url, connect_timeout=CONNECT_TIMEOUT_SECONDS).close()
    except psycopg.OperationalError:
        database_name = str(conninfo_to_dict(database_url).get("dbname"))
        with psycopg.connect(
            database_url,
            dbname="postgres",
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
        ) as connection:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(database_name)))


if __name__ == "__main__":
    try:
        create_database(os.environ["DATABASE_URL"])
    except psycopg.Error as error:
        cause = str(error).splitlines()[0]
        sys.exit(
            f"Cannot use PostgreSQL ({cause}). Start it, or set DATABASE_URL to postgres://user:password@host/name."
        )
