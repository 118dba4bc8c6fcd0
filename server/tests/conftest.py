"""Tests share one database and one server process, and each has a group of its own."""

from contextlib import AsyncExitStack, aclosing

import pytest

from hallvote_relay.database import Database
from hallvote_relay.settings import Settings
from tests.support.clients import GroupClient
from tests.support.databases import create_migrated_database
from tests.support.operators import JWT_SECRET
from tests.support.processes import start_relay_process


@pytest.fixture(autouse=True)
def clear_settings_from_environment(monkeypatch):
    for name in Settings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)


@pytest.fixture(scope="session")
async def database_url():
    async with create_migrated_database() as url:
        yield url


@pytest.fixture
async def database(database_url):
    async with aclosing(Database(Settings(database_url=database_url))) as database:
        yield database


@pytest.fixture(scope="session")
async def server(database_url):
    async with start_relay_process(
        database_url=database_url, operator_jwt_secret=JWT_SECRET
    ) as server:
        yield server
        assert "Traceback" not in server.log_path.read_text()


@pytest.fixture
async def start_server(database_url):
    """Start additional server processes, for tests that stop one or need other settings."""
    async with AsyncExitStack() as stack:

        async def start(**settings):
            settings.setdefault("database_url", database_url)
            return await stack.enter_async_context(start_relay_process(**settings))

        yield start


@pytest.fixture
def group(server):
    return GroupClient(server)
