import pytest

from dev.seed import publish_sample_catalog
from tangent.catalog.models import ContentItem
from tangent.catalog.publishing import withdraw_item
from tangent.catalog.types import ItemStatus
from tests.sample_catalog.samples import DRAFTS


@pytest.fixture(autouse=True)
def sample_catalog(runtime):
    publish_sample_catalog(runtime)


def test_every_sample_item_opens_by_its_id(learner):
    titles = {item_id: learner.get(f"/items/{item_id}").json["title"] for item_id in DRAFTS}

    assert titles == {item_id: draft.title for item_id, draft in DRAFTS.items()}


def test_sample_media_is_served(learner):
    url = learner.get("/media/what-is-in-your-control").json["url"]

    with learner.get(url, headers={"Range": "bytes=4-7"}) as response:
        assert (response.status_code, response.data) == (206, b"ftyp")


def test_free_featured_items_have_different_types(learner):
    cards = learner.get("/feed/featured").json["items"]

    assert [card["type"] for card in cards] == ["podcast", "book", "video"]


def test_stoicism_article_is_connected_to_the_other_media_types(learner):
    cards = learner.get("/items/stoicism/related").json["items"]

    related_ids = {card["id"] for card in cards}
    assert {"what-is-in-your-control", "meditations", "the-circles-of-concern"} <= related_ids


def test_second_run_keeps_a_withdrawal(runtime):
    with runtime.open_transaction() as session:
        withdraw_item(session, session.query(ContentItem).filter_by(id="walden").one())

    publish_sample_catalog(runtime)

    with runtime.open_session() as session:
        assert session.query(ContentItem).count() == len(DRAFTS)
        assert session.query(ContentItem).filter_by(status=ItemStatus.WITHDRAWN).count() == 1
