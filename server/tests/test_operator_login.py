import json
import time

import jwt
import pytest

from hallvote_relay.operators.accounts import delete_operator
from tests.support.databases import execute_sql
from tests.support.operators import (
    JWT_SECRET,
    create_email,
    create_test_operator,
    get_access_token,
    post_login,
    send_operator_request,
)


@pytest.fixture
async def email(database):
    return await create_test_operator(database)


@pytest.fixture
async def claims(database_url, email):
    [operator] = await execute_sql(database_url, "SELECT id FROM operators WHERE email = $1", email)
    return {"sub": str(operator["id"]), "exp": int(time.time()) + 600}


async def get_status_with_token(server, access_token):
    return (await send_operator_request(server, access_token, "GET", "/groups")).status_code


async def test_stores_the_password_as_an_argon2id_hash(database_url, email):
    query = "SELECT password_hash FROM operators WHERE email = $1"

    [operator] = await execute_sql(database_url, query, email)

    assert operator["password_hash"].startswith("$argon2id$")


async def test_ignores_the_case_of_the_email(server, email):
    response = await post_login(server, email.upper())

    assert response.status_code == 200


async def test_answers_a_wrong_password_and_an_unknown_email_alike(server, email):
    wrong_password_response = await post_login(server, email, "wrong password")
    unknown_email_response = await post_login(server, create_email())

    assert wrong_password_response.status_code == 401
    assert wrong_password_response.json() == unknown_email_response.json()


async def test_throttles_the_sixth_attempt_even_with_the_right_password(server, email):
    for _ in range(5):
        await post_login(server, email, "wrong password")

    response = await post_login(server, email)

    assert response.status_code == 429


@pytest.mark.parametrize("field", ["email", "password"])
@pytest.mark.parametrize("value", ["a\0@example.org", "\ud800@example.org", "x" * 300], ids=ascii)
async def test_refuses_malformed_text(server, email, field, value):
    body = json.dumps({"email": email, "password": "wrong password", field: value})

    response = await server.http.post(
        "/operator/login", content=body, headers={"Content-Type": "application/json"}
    )

    assert response.status_code in {401, 422}


async def test_is_disabled_without_a_jwt_secret(start_server, email):
    response = await post_login(await start_server(), email)

    assert response.status_code == 404


async def test_accepts_a_token_signed_with_the_secret(server, claims):
    assert await get_status_with_token(server, jwt.encode(claims, JWT_SECRET)) == 200


async def test_refuses_an_expired_token(server, claims):
    access_token = jwt.encode({**claims, "exp": int(time.time()) - 1}, JWT_SECRET)

    assert await get_status_with_token(server, access_token) == 401


async def test_refuses_a_token_signed_with_another_secret(server, claims):
    assert await get_status_with_token(server, jwt.encode(claims, "x" * 64)) == 401


async def test_refuses_an_unsigned_token(server, claims):
    assert await get_status_with_token(server, jwt.encode(claims, None, "none")) == 401


async def test_refuses_the_token_of_a_deleted_operator(server, database, email):
    access_token = await get_access_token(server, email)

    await delete_operator(database, email)

    assert await get_status_with_token(server, access_token) == 401
