"""Operator accounts for tests."""

import secrets

from hallvote_relay.operators.accounts import NewOperator, create_operator

JWT_SECRET = secrets.token_hex(32)
PASSWORD = secrets.token_hex(12)


def create_email():
    return f"operator-{secrets.token_hex(4)}@example.org"


async def create_test_operator(database):
    email = create_email()
    await create_operator(database, NewOperator(email=email, password=PASSWORD))
    return email


async def post_login(server, email, password=PASSWORD):
    return await server.http.post("/operator/login", json={"email": email, "password": password})


async def get_access_token(server, email):
    return (await post_login(server, email)).raise_for_status().json()["accessToken"]


async def send_operator_request(server, access_token, method, path):
    headers = {"Authorization": f"Bearer {access_token}"}
    return await server.http.request(method, f"/operator{path}", headers=headers)
