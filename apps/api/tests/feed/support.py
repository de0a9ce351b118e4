def get_feed(client, **query):
    response = client.get("/feed", query_string=query)
    assert response.status_code == 200
    return response.json


def list_ids(client, **query):
    return [card["id"] for card in get_feed(client, **query)["items"]]
