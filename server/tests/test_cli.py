from tests.support.envelopes import create_votes
from tests.support.operators import PASSWORD, create_email, create_test_operator, post_login
from tests.support.processes import SERVER_DIRECTORY, run_cli


def run_create_operator(database_url, email, password=PASSWORD):
    return run_cli(
        *("create-operator", email, "--password-stdin"),
        stdin=f"{password}\n",
        database_url=database_url,
    )


def test_serve_names_the_missing_database_url():
    result = run_cli("serve")

    assert (result.returncode, result.stderr) == (1, "DATABASE_URL: Field required\n")


async def test_a_created_operator_can_log_in(server, database_url):
    email = create_email()

    run_create_operator(database_url, email)

    assert (await post_login(server, email)).status_code == 200


def test_create_operator_refuses_a_short_password(database_url):
    result = run_create_operator(database_url, create_email(), password="x" * 11)

    assert result.returncode == 1
    assert result.stderr.startswith("password:")


async def test_create_operator_refuses_an_existing_email(database, database_url):
    email = await create_test_operator(database)

    result = run_create_operator(database_url, email)

    assert (result.returncode, result.stderr) == (1, f"email: {email} already exists\n")


async def test_a_deleted_operator_cannot_log_in(server, database, database_url):
    email = await create_test_operator(database)

    run_cli("delete-operator", email, database_url=database_url)

    assert (await post_login(server, email)).status_code == 401


async def test_reset_epochs_changes_the_epoch_and_keeps_the_events(group, database_url):
    votes = create_votes(1)
    ack = await group.store_events(votes)

    run_cli("reset-epochs", database_url=database_url)

    page = await group.get_page()
    assert page["epoch"] != ack["epoch"]
    assert page["events"] == votes


def test_the_committed_openapi_document_is_current(tmp_path):
    output_path = tmp_path / "openapi.json"

    run_cli("write-openapi", str(output_path))

    assert output_path.read_text() == (SERVER_DIRECTORY / "openapi.json").read_text()
