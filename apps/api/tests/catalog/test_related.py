from tangent.catalog.models import Relation
from tangent.catalog.service import MAX_RELATED_ITEMS_PER_TYPE
from tangent.catalog.types import ItemType


def test_many_close_podcasts_do_not_displace_a_book(runtime, learner, add_item):
    article_id = add_item()
    podcast_ids = [add_item(type=ItemType.PODCAST) for _ in range(15)]
    book_id = add_item(type=ItemType.BOOK)
    with runtime.open_transaction() as session:
        for index, item_id in enumerate([*podcast_ids, book_id]):
            session.add(
                Relation(from_item_id=article_id, to_item_id=item_id, weight=1 / (index + 1))
            )

    cards = learner.get(f"/items/{article_id}/related").json["items"]

    assert [card["id"] for card in cards] == [*podcast_ids[:MAX_RELATED_ITEMS_PER_TYPE], book_id]
