import pytest
from pydantic import ValidationError

from hallvote_relay.settings import Settings

DATABASE_URL = "postgresql://relay:hunter2@localhost/relay"


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"database_url": "sqlite:///relay.db"}, "expected postgresql://"),
        ({"operator_jwt_secret": "x" * 31}, "operator_jwt_secret"),
        ({"smtp_host": "localhost"}, "SMTP_SENDER is required"),
        ({"group_rate_limit_per_second": 499}, "group_rate_limit_per_second"),
        ({"retention_days": 0}, "retention_days"),
    ],
)
def test_refuses_an_invalid_setting(overrides, expected_message):
    with pytest.raises(ValidationError, match=expected_message):
        Settings(**{"database_url": DATABASE_URL, **overrides})


def test_an_error_does_not_show_the_database_password():
    with pytest.raises(ValidationError) as raised:
        Settings(database_url="mysql://relay:hunter2@localhost/relay")

    assert "hunter2" not in str(raised.value)
