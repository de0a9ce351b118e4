from uuid import uuid4

import pytest
from lxml import html

from tangent.catalog.types import ItemType
from tests.support import format_time, withdraw_stored_item

MARKUP = '"><script>alert(1)</script> & {{ 7 * 7 }}'


@pytest.fixture
def item_id(add_item):
    return add_item(type=ItemType.PODCAST, title="On control", teaser_text="Two lists.")


def save_highlight(client, item_id, text="The aim is yours."):
    highlight = {"id": str(uuid4()), "itemId": item_id, "text": text, "startSec": 472}
    client.post("/highlights", json={**highlight, "note": "A secret", "updatedAt": format_time()})
    return highlight["id"]


def request_link(client, item_id, highlight_id=None):
    return client.post("/share-links", json={"itemId": item_id, "highlightId": highlight_id})


def share_highlight(client, item_id, **fields):
    return request_link(client, item_id, save_highlight(client, item_id, **fields)).json


def get_preview_tags(page):
    return {tag.get("property"): tag.get("content") for tag in page.xpath("//meta[@property]")}


def test_an_item_link_resolves_for_another_user(learner, premium, item_id):
    token = request_link(learner, item_id).json["token"]
    content = premium.get(f"/share-links/{token}").json
    assert (content["item"]["id"], content["passage"]) == (item_id, None)


def test_a_highlight_link_resolves_to_its_passage_without_the_note(learner, premium, item_id):
    token = share_highlight(learner, item_id)["token"]
    assert premium.get(f"/share-links/{token}").json["passage"] == {
        "text": "The aim is yours.",
        "startSec": 472,
        "segmentId": None,
        "chapterOrder": None,
    }


def test_a_highlight_token_is_random_and_its_id_does_not_resolve(learner, anonymous, item_id):
    highlight_id = save_highlight(learner, item_id)
    token = request_link(learner, item_id, highlight_id).json["token"]
    assert len(token) >= 22
    assert token != share_highlight(learner, item_id)["token"]
    assert anonymous.get(f"/shared/{highlight_id}").status_code == 404


def test_sharing_again_returns_the_same_link(learner, item_id):
    highlight_id = save_highlight(learner, item_id)
    first, second = (request_link(learner, item_id, highlight_id).json for _ in range(2))
    assert first["url"] == second["url"]


def test_only_its_owner_can_share_a_highlight(learner, premium, item_id):
    assert request_link(premium, item_id, save_highlight(learner, item_id)).status_code == 404


def test_an_unpublished_item_has_no_link_and_no_page(learner, anonymous, add_item):
    draft_id = add_item(is_published=False)
    assert request_link(learner, draft_id).status_code == 404
    assert anonymous.get(f"/shared/{draft_id}").status_code == 404


def test_the_page_has_preview_tags_and_opens_the_app(learner, anonymous, item_id):
    link = request_link(learner, item_id).json
    page = html.fromstring(anonymous.get(link["url"]).text)
    tags = get_preview_tags(page)
    assert (tags["og:title"], tags["og:description"]) == ("On control", "Two lists.")
    assert tags["og:url"] == link["url"]
    assert page.xpath("//a[.='Open in Tangent']/@href") == [f"tangent://shared/{link['token']}"]


def test_the_logo_is_the_preview_image_of_an_item_without_a_cover(anonymous, item_id):
    tags = get_preview_tags(html.fromstring(anonymous.get(f"/shared/{item_id}").text))
    with anonymous.get(tags["og:image"]) as response:
        assert response.mimetype == "image/png"


def test_the_page_shows_the_passage_and_never_the_note(learner, anonymous, item_id):
    page_text = anonymous.get(share_highlight(learner, item_id)["url"]).text
    assert "The aim is yours." in page_text
    assert "A secret" not in page_text


def test_the_page_shows_markup_as_text(learner, anonymous, add_item):
    link = share_highlight(learner, add_item(title=MARKUP, creator=MARKUP), text=MARKUP)
    page = html.fromstring(anonymous.get(link["url"]).text)
    assert page.xpath("//script") == []
    assert page.findtext(".//blockquote") == f"“{MARKUP}”"
    assert get_preview_tags(page)["og:description"] == MARKUP


@pytest.mark.parametrize("removal", ["highlight", "account", "item"])
def test_a_link_stops_working_when_its_content_is_removed(
    learner, premium, anonymous, runtime, item_id, removal
):
    highlight_id = save_highlight(learner, item_id)
    link = request_link(learner, item_id, highlight_id).json
    if removal == "item":
        withdraw_stored_item(runtime, item_id)
    else:
        learner.delete("/me" if removal == "account" else f"/highlights/{highlight_id}")

    response = anonymous.get(link["url"])
    assert response.status_code == 404
    assert "No longer available" in response.text
    assert "The aim is yours." not in response.text
    assert premium.get(f"/share-links/{link['token']}").status_code == 404
