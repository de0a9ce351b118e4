import pytest

from tangent.catalog.models import Segment
from tests.assistant.support import (
    DEFINITION,
    get_reply,
    list_claim_texts,
    load_last_message,
    post_ask,
    refine_reply,
)
from tests.support import expire_premium, withdraw_stored_item

pytestmark = pytest.mark.usefixtures("catalog")


def test_shorter_is_strictly_shorter_until_disabled(premium):
    replies = [get_reply(premium)]
    while replies[-1]["message"]["canShorten"]:
        replies.append(refine_reply(premium, replies[-1], "shorter"))
    lengths = [len(reply["message"]["text"]) for reply in replies]
    assert lengths[0] > lengths[1] > lengths[2] == len(DEFINITION)


def test_shortening_one_claim_is_refused(learner):
    thread_id = get_reply(learner, "What is a volcano?")["threadId"]
    response = post_ask(learner, threadId=thread_id, refine="shorter")
    assert (response.status_code, response.json["error"]["code"]) == (409, "cannot_shorten")


def test_deeper_adds_new_claims(learner):
    first = get_reply(learner)
    texts = list_claim_texts(refine_reply(learner, first, "deeper"))
    assert set(texts) > set(list_claim_texts(first))
    assert len(set(texts)) == len(texts)


def test_deeper_is_refused_exactly_when_disabled(premium):
    reply = get_reply(premium)
    while reply["message"]["canDeepen"]:
        reply = refine_reply(premium, reply, "deeper")
    response = post_ask(premium, threadId=reply["threadId"], refine="deeper")
    assert (response.status_code, response.json["error"]["code"]) == (409, "cannot_deepen")


def test_each_aspect_is_answered_from_its_section(premium):
    first = get_reply(premium)
    aspects = first["message"]["aspects"]
    replies = [refine_reply(premium, first, "specific", aspect) for aspect in aspects]
    assert len(aspects) >= 3
    assert [reply["message"]["citations"][0]["sectionTitle"] for reply in replies] == aspects


def test_typed_aspect_is_answered(learner):
    assert (
        "anger"
        in list_claim_texts(refine_reply(learner, get_reply(learner), "specific", "anger"))[0]
    )


def test_refinement_defaults_to_the_last_answer(learner):
    thread_id = get_reply(learner, "What is a volcano?")["threadId"]
    get_reply(learner, threadId=thread_id)
    get_reply(learner, "sourdough", threadId=thread_id)
    assert (
        list_claim_texts(get_reply(learner, None, threadId=thread_id, refine="shorter"))[0]
        == DEFINITION
    )


def test_earlier_answer_can_be_refined(learner):
    first = get_reply(learner)
    get_reply(learner, "What is a volcano?", threadId=first["threadId"])
    assert list_claim_texts(refine_reply(learner, first, "shorter"))[0] == DEFINITION


@pytest.mark.parametrize(("first", "expected"), [("stoicism", "Zeno"), ("gravity", "Newton")])
def test_follow_up_uses_the_thread(learner, first, expected):
    thread_id = get_reply(learner, first)["threadId"]
    assert (
        expected in list_claim_texts(get_reply(learner, "who founded it?", threadId=thread_id))[0]
    )


def test_bare_question_word_asks_for_that_fact(learner):
    assert (
        "300 BCE"
        in list_claim_texts(get_reply(learner, "when?", threadId=get_reply(learner)["threadId"]))[0]
    )


def test_unanswerable_follow_up_does_not_switch_subject(learner):
    thread_id = get_reply(learner, "What is sleep?")["threadId"]
    assert get_reply(learner, "who founded it?", threadId=thread_id)["cards"] == []


def test_follow_up_can_change_the_subject(learner):
    reply = get_reply(learner, "What about gravity?", threadId=get_reply(learner)["threadId"])
    assert [card["title"] for card in reply["cards"]] == ["Gravity"]


def test_request_for_more_repeats_nothing(learner):
    first = get_reply(learner)
    texts = list_claim_texts(get_reply(learner, "tell me more", threadId=first["threadId"]))
    assert texts
    assert set(texts).isdisjoint(list_claim_texts(first))


def test_question_about_an_item_leads_with_it(learner, catalog):
    reply = get_reply(learner, "What is stoicism?", itemId=catalog.book_id)
    assert reply["message"]["citations"][0]["itemId"] == catalog.book_id


def test_item_without_a_question_is_summarized(learner, catalog):
    assert get_reply(learner, None, itemId=catalog.video_id)["message"]["itemIds"] == [
        catalog.video_id
    ]


def test_question_about_a_draft_is_refused(learner, add_item):
    assert post_ask(learner, itemId=add_item(is_published=False)).status_code == 404


def test_thread_reopens_with_its_messages(learner):
    first = get_reply(learner)
    second = refine_reply(learner, first, "shorter")
    thread = learner.get(f"/ai/threads/{first['threadId']}").json
    expected = [reply[key] for reply in (first, second) for key in ("question", "message")]
    assert (thread["messages"], thread["cards"]) == (expected, first["cards"])


def test_threads_are_listed_by_last_use(learner):
    thread_id = get_reply(learner, "gravity")["threadId"]
    get_reply(learner, "sleep")
    get_reply(learner, "volcano", threadId=thread_id)
    assert [t["title"] for t in learner.get("/ai/threads").json["items"]] == ["gravity", "sleep"]


def test_thread_list_is_paged(premium, monkeypatch):
    monkeypatch.setattr("tangent.assistant.threads.PAGE_SIZE", 2)
    for text in ("gravity", "sleep", "volcano"):
        get_reply(premium, text)
    cursor = premium.get("/ai/threads").json["nextCursor"]
    page = premium.get(f"/ai/threads?cursor={cursor}").json
    assert ([thread["title"] for thread in page["items"]], page["nextCursor"]) == (
        ["gravity"],
        None,
    )


def test_other_user_cannot_use_a_thread(learner, premium):
    reply = get_reply(learner)
    responses = [
        premium.get(f"/ai/threads/{reply['threadId']}"),
        post_ask(premium, text="gravity", threadId=reply["threadId"]),
        post_ask(premium, refine="shorter", messageId=reply["message"]["id"]),
    ]
    assert [response.status_code for response in responses] == [404] * 3


def test_reopened_answer_drops_a_withdrawn_source(learner, catalog, runtime):
    reply = get_reply(learner)
    withdraw_stored_item(runtime, catalog.article_id)
    message = load_last_message(learner, reply)
    assert catalog.article_id not in message["itemIds"]
    assert message["text"] == " ".join(list_claim_texts(reply)[1:])


def test_reopened_answer_hides_locked_text_after_premium_ends(premium, runtime):
    reply = get_reply(premium, "What is the Stoic citadel?")
    expire_premium(runtime, premium.user_id)
    assert "secret" not in str(load_last_message(premium, reply)).lower()


def test_reopened_answer_hides_a_section_that_became_premium(learner, runtime):
    reply = get_reply(learner)
    with runtime.open_transaction() as session:
        session.get_one(Segment, reply["message"]["citations"][0]["segmentId"]).locked = True
    assert load_last_message(learner, reply)["text"] == " ".join(list_claim_texts(reply)[1:])
