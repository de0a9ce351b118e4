from dev.catalog.loader import load_sample_drafts
from tangent.assistant.models import Allowance
from tangent.assistant.quota import DAILY_LIMITS
from tangent.catalog.publishing import create_item, publish_item
from tangent.catalog.topics import TOPIC_NAMES
from tests.assistant.support import get_reply
from tests.support import withdraw_stored_item


def list_suggestions(client, **parameters):
    return client.get("/ai/suggestions", query_string=parameters).json["items"]


def test_prompts_come_from_interests_first(create_client, catalog):
    texts = [s["text"] for s in list_suggestions(create_client(interests=["science", "art"]))]
    assert sorted(text.lower().split()[-1].strip("?") for text in texts[:3]) == [
        "gravity",
        "sleep",
        "volcano",
    ]


def test_item_without_quotable_text_is_not_suggested(learner, add_item):
    add_item(title="Untranscribed")
    assert list_suggestions(learner) == []


def test_withdrawn_item_is_not_suggested(create_client, catalog, runtime):
    withdraw_stored_item(runtime, catalog.article_id)
    suggestions = list_suggestions(create_client(interests=["philosophy"]))
    assert catalog.article_id not in [suggestion["card"]["id"] for suggestion in suggestions]


def test_prompts_about_an_item_omit_locked_chapters(learner, catalog):
    texts = [suggestion["text"] for suggestion in list_suggestions(learner, itemId=catalog.book_id)]
    assert texts == ["What are the main ideas?", "Explain “Debts”", "Explain “Mornings”"]


def test_roadmap_topics_have_enough_items(learner, catalog):
    assert learner.get("/ai/suggestions").json["roadmapTopics"] == ["Philosophy", "Science"]


def test_every_prompt_of_the_sample_catalog_has_an_answer(create_client, runtime, monkeypatch):
    monkeypatch.setitem(DAILY_LIMITS, Allowance.QUESTION, 1000)
    with runtime.open_transaction() as session:
        for item_id, draft in load_sample_drafts().items():
            publish_item(session, create_item(session, draft, item_id=item_id))
    for topic in TOPIC_NAMES:
        client = create_client(interests=[topic])
        suggestions = list_suggestions(client)
        item_id = suggestions[0]["card"]["id"]
        replies = [get_reply(client, suggestion["text"]) for suggestion in suggestions]
        replies += [
            get_reply(client, s["text"], itemId=item_id)
            for s in list_suggestions(client, itemId=item_id)
        ]
        assert len(suggestions) == 4
        assert [r["question"]["text"] for r in replies if not r["cards"]] == []
