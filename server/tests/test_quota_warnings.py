import smtplib

import pytest

from hallvote_relay.operators.jobs import send_quota_warnings
from hallvote_relay.settings import Settings
from tests.support.envelopes import create_votes
from tests.support.fake_smtp_server import FakeSmtpServer
from tests.support.operators import create_test_operator

QUOTA_BYTES = 100_000
# With the 256 bytes that a row counts for, each vote takes 1% of the quota.
CIPHERTEXT_BYTES = 744


@pytest.fixture
async def smtp_server():
    async with FakeSmtpServer() as server:
        yield server


@pytest.fixture(autouse=True)
async def operator_email(database):
    return await create_test_operator(database)


@pytest.fixture
def run_job(database, database_url, smtp_server):
    settings = {
        "database_url": database_url,
        "group_quota_bytes": QUOTA_BYTES,
        "smtp_host": "127.0.0.1",
        "smtp_port": smtp_server.port,
        "smtp_security": "none",
        "smtp_sender": "relay@example.org",
    }
    return lambda **overrides: send_quota_warnings(database, Settings(**settings | overrides))


async def fill_quota(group, percent):
    await group.store_events(create_votes(percent, CIPHERTEXT_BYTES))


def find_warnings(smtp_server, group):
    return [message for message in smtp_server.messages if group.id in message.get_content()]


@pytest.mark.parametrize(("percent", "expected_count"), [(79, 0), (80, 1)])
async def test_warns_from_80_percent(group, run_job, smtp_server, percent, expected_count):
    await fill_quota(group, percent)

    await run_job()

    assert len(find_warnings(smtp_server, group)) == expected_count


async def test_tells_the_operators_the_usage(group, run_job, smtp_server, operator_email):
    await fill_quota(group, 85)

    await run_job()

    [warning] = find_warnings(smtp_server, group)
    assert operator_email in warning["To"]
    assert f"{group.id}: 85% used" in warning.get_content()


async def test_warns_once_about_a_group(group, run_job, smtp_server):
    await fill_quota(group, 80)
    await run_job()

    await run_job()

    assert len(find_warnings(smtp_server, group)) == 1


async def test_warns_again_when_a_raised_quota_fills(group, run_job, smtp_server):
    await fill_quota(group, 80)
    await run_job()
    await run_job(group_quota_bytes=2 * QUOTA_BYTES)
    await fill_quota(group, 80)

    await run_job(group_quota_bytes=2 * QUOTA_BYTES)

    assert len(find_warnings(smtp_server, group)) == 2


async def test_retries_after_a_failed_delivery(group, run_job, smtp_server):
    await fill_quota(group, 80)
    smtp_server.is_refusing = True
    with pytest.raises(smtplib.SMTPConnectError):
        await run_job()
    smtp_server.is_refusing = False

    await run_job()

    assert len(find_warnings(smtp_server, group)) == 1


async def test_logs_in_with_the_configured_credentials(group, run_job, smtp_server):
    await fill_quota(group, 80)

    await run_job(smtp_username="relay", smtp_password="secret")

    assert smtp_server.logins == [("relay", "secret")]


async def test_sends_no_credentials_when_starttls_is_missing(group, run_job, smtp_server):
    await fill_quota(group, 80)

    with pytest.raises(smtplib.SMTPNotSupportedError):
        await run_job(smtp_security="starttls", smtp_username="relay", smtp_password="secret")

    assert smtp_server.logins == []
