import pytest

from hallvote_relay.models import Base
from tests.support.databases import create_migrated_database, execute_sql
from tests.support.processes import run_alembic


@pytest.fixture
async def private_database_url():
    async with create_migrated_database() as url:
        yield url


async def read_table_names(database_url):
    query = "SELECT tablename FROM pg_tables WHERE schemaname = 'public'"
    rows = await execute_sql(database_url, query)
    return {row["tablename"] for row in rows} - {"alembic_version"}


def test_migrations_match_the_models(database_url, capfd):
    run_alembic(database_url, "check")

    assert "No new upgrade operations detected" in capfd.readouterr().out


async def test_downgrade_drops_every_table(private_database_url):
    run_alembic(private_database_url, "downgrade", "base")

    assert await read_table_names(private_database_url) == set()


async def test_upgrade_works_after_a_downgrade(private_database_url):
    run_alembic(private_database_url, "downgrade", "base")

    run_alembic(private_database_url, "upgrade", "head")

    assert await read_table_names(private_database_url) == set(Base.metadata.tables)
