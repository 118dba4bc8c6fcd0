from tests.support.clients import GroupClient

ORIGIN = "http://localhost:5173"


async def send_preflight(server):
    headers = {
        "Origin": ORIGIN,
        "Access-Control-Request-Method": "PUT",
        "Access-Control-Request-Headers": "authorization,content-type",
    }
    return await GroupClient(server).send_request("OPTIONS", "/icon", headers=headers)


async def test_allows_no_origin_by_default(server):
    response = await send_preflight(server)

    assert "Access-Control-Allow-Origin" not in response.headers


async def test_allows_a_configured_origin(start_server):
    server = await start_server(cors_origins=f"http://localhost:4000, {ORIGIN}")

    response = await send_preflight(server)

    assert response.status_code == 200
    assert response.headers["Access-Control-Allow-Origin"] == ORIGIN
