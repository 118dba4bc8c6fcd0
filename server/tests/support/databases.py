"""Temporary databases on the PostgreSQL server at DATABASE_URL."""

import os
import secrets
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any
from urllib.parse import urlsplit

import asyncpg

from tests.support.processes import run_alembic

POSTGRES_URL = (
    os.environ.get("DATABASE_URL") or "postgresql://postgres:postgres@127.0.0.1:5432/postgres"
)


async def execute_sql(database_url: str, statement: str, *arguments: object) -> list[Any]:
    connection = await asyncpg.connect(database_url)
    try:
        return list(await connection.fetch(statement, *arguments))
    finally:
        await connection.close()


@asynccontextmanager
async def create_migrated_database() -> AsyncIterator[str]:
    """Yield the URL of a new database, and drop the database afterwards."""
    name = f"hallvote_test_{secrets.token_hex(6)}"
    database_url = urlsplit(POSTGRES_URL)._replace(path=f"/{name}").geturl()
    await execute_sql(POSTGRES_URL, f"CREATE DATABASE {name}")
    try:
        run_alembic(database_url, "upgrade", "head")
        yield database_url
    finally:
        await execute_sql(POSTGRES_URL, f"DROP DATABASE {name} WITH (FORCE)")
