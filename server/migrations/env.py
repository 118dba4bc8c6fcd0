"""Runs Alembic's migrations on the database at DATABASE_URL."""

import asyncio

import asyncpg
from alembic import context
from sqlalchemy import Connection, NullPool
from sqlalchemy.ext.asyncio import create_async_engine

from hallvote_relay.models import Base
from hallvote_relay.settings import Settings


def run_migrations(connection: Connection) -> None:
    context.configure(connection, target_metadata=Base.metadata, compare_server_default=True)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database() -> None:
    # Not the server's `Database`, whose command timeout would abort a long migration.
    database_url = Settings().database_url.get_secret_value()
    engine = create_async_engine(
        "postgresql+asyncpg://",
        async_creator=lambda: asyncpg.connect(database_url),
        poolclass=NullPool,
    )
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)


asyncio.run(migrate_database())
