from tests.support.clients import hash_icon


async def test_forbids_caching_a_page_of_events(group):
    response = await group.send_request("GET", "/events")

    assert response.headers["Cache-Control"] == "no-store"


async def test_forbids_caching_an_icon(group):
    await group.put_icon(b"icon")

    response = await group.get_icon(hash_icon(b"icon"))

    assert response.headers["Cache-Control"] == "no-store"
