def search_items(client, query, **parameters):
    response = client.get("/search", query_string={"q": query, **parameters})
    assert response.status_code == 200
    return response.json["items"]


def search_titles(client, query, **parameters):
    return [item["title"] for item in search_items(client, query, **parameters)]
