import pytest

from tangent.catalog.drafts import SegmentDraft
from tangent.catalog.types import ItemType, SegmentKind
from tests.assistant.support import DEFINITION, get_reply, list_claim_texts, post_ask, refine_reply
from tests.support import withdraw_stored_item

pytestmark = pytest.mark.usefixtures("catalog")


@pytest.mark.parametrize("text", ["Explain stoicism simply", "what is stoicsm", "Stoicism 🙏"])
def test_leads_with_the_definition(learner, text):
    assert list_claim_texts(get_reply(learner, text))[0] == DEFINITION


def test_leads_with_the_requested_fact(learner):
    assert "300 BCE" in list_claim_texts(get_reply(learner, "When was Stoicism founded?"))[0]


def test_cards_are_the_relevant_items_of_all_types(learner, catalog):
    assert {card["id"] for card in get_reply(learner)["cards"]} == set(vars(catalog).values())


def test_cards_are_not_padded(learner):
    assert [card["title"] for card in get_reply(learner, "What is a volcano?")["cards"]] == [
        "Volcano"
    ]


def test_item_named_after_the_subject_gets_a_card_without_a_transcript(learner, add_item):
    add_item(title="Inside a volcano", type=ItemType.PODCAST)
    assert [card["type"] for card in get_reply(learner, "What is a volcano?")["cards"]] == [
        "wiki",
        "podcast",
    ]


def test_requested_format_is_used(learner, catalog):
    assert get_reply(learner, "Recommend a book about stoicism")["message"]["itemIds"] == [
        catalog.book_id
    ]


def test_citations_give_second_and_chapter(learner, catalog):
    citations = {
        citation["itemId"]: citation for citation in get_reply(learner)["message"]["citations"]
    }
    assert citations[catalog.podcast_id]["startSec"] == 95
    assert citations[catalog.video_id]["startSec"] == 130
    assert citations[catalog.book_id]["chapterNumber"] in (1, 2)


def test_each_claim_is_in_the_segment_that_it_cites(learner):
    message = get_reply(learner)["message"]
    assert len(message["claims"]) == 4
    for claim in message["claims"]:
        citation = message["citations"][claim["citationNumbers"][0] - 1]
        segments = learner.get(f"/items/{citation['itemId']}/segments").json["items"]
        [segment] = [segment for segment in segments if segment["id"] == citation["segmentId"]]
        assert claim["text"] in segment["body"]


def test_repeated_sentence_is_quoted_once(premium, add_item):
    add_item(title="Stoic notes", segments=[SegmentDraft(SegmentKind.SECTION, DEFINITION)])
    assert (
        refine_reply(premium, get_reply(premium), "deeper")["message"]["text"].count(DEFINITION)
        == 1
    )


def test_advertisement_is_not_quoted(premium):
    assert "promo" not in refine_reply(premium, get_reply(premium), "deeper")["message"]["text"]


def test_withdrawn_item_is_not_cited(learner, catalog, runtime):
    withdraw_stored_item(runtime, catalog.article_id)
    assert catalog.article_id not in get_reply(learner)["message"]["itemIds"]


def test_free_answers_contain_no_locked_text(learner):
    first = get_reply(learner)
    replies = [
        first,
        refine_reply(learner, first, "deeper"),
        get_reply(learner, None, roadmap=True, threadId=first["threadId"]),
    ]
    replies.append(get_reply(learner, "What is the Stoic citadel?"))
    assert "secret" not in str(replies).lower()


def test_premium_answer_uses_locked_text(premium):
    assert "secret citadel" in get_reply(premium, "What is the Stoic citadel?")["message"]["text"]


def test_name_of_a_topic_introduces_its_items(learner):
    reply = get_reply(learner, "Recommend something about science")
    assert {card["title"] for card in reply["cards"]} == {"Gravity", "Sleep", "Volcano"}


@pytest.mark.parametrize(
    "text", ["How do I bake sourdough?", "🚀", "best weather in Paris", "Is a volcano bad for me?"]
)
def test_no_match_is_text_only(learner, text):
    reply = get_reply(learner, text)
    assert reply["message"]["note"] == "Nothing in the app yet"
    assert (reply["cards"], reply["message"]["citations"]) == ([], [])


@pytest.mark.parametrize("text", ["Hi there!", "ok, thanks", "What should I read next?"])
def test_message_without_a_subject_gets_an_introduction_at_no_cost(learner, text):
    reply = get_reply(learner, text, threadId=get_reply(learner)["threadId"])
    assert reply["message"]["note"] == "What are you curious about?"
    assert (len(reply["message"]["suggestions"]), reply["quota"]["questionsRemaining"]) == (3, 4)


@pytest.mark.parametrize("text", ["gravity vs sleep", "The difference between gravity and sleep?"])
def test_comparison_leads_with_each_subject(learner, text):
    first, second, *_ = list_claim_texts(get_reply(learner, text))
    assert first.startswith("Gravity is")
    assert second.startswith("Sleep is")


def test_question_that_names_a_source_is_answered_from_it(learner, catalog):
    message = get_reply(learner, "What does Meditations say about Stoicism?")["message"]
    assert message["itemIds"] == [catalog.book_id]


def test_same_word_in_an_unrelated_topic_is_not_quoted(learner, add_item):
    body = "Gravity of manner was expected of every Victorian judge. Gravity suited a court."
    add_item(
        title="Manners", topics=["culture"], segments=[SegmentDraft(SegmentKind.SECTION, body)]
    )
    assert [card["title"] for card in get_reply(learner, "What is gravity?")["cards"]] == [
        "Gravity"
    ]


def test_everyday_word_finds_its_subject(learner):
    assert [card["title"] for card in get_reply(learner, "I feel exhausted")["cards"]] == ["Sleep"]


def test_insight_cites_the_second_of_its_closest_line(premium, add_item):
    segments = [
        SegmentDraft(SegmentKind.TRANSCRIPT_LINE, "Our boat left at dawn.", start_sec=5),
        SegmentDraft(SegmentKind.TRANSCRIPT_LINE, "It stings its prey, the coral.", start_sec=40),
        SegmentDraft(SegmentKind.INSIGHT, "Coral is an animal that stings its prey."),
    ]
    add_item(title="Coral", type=ItemType.PODCAST, segments=segments)
    citation = get_reply(premium, "What is coral?")["message"]["citations"][0]
    assert (citation["segmentKind"], citation["startSec"]) == ("insight", 40)


def test_no_match_suggests_three_answerable_questions(learner):
    suggestions = get_reply(learner, "How do I bake sourdough?")["message"]["suggestions"]
    assert [bool(get_reply(learner, text)["cards"]) for text in suggestions] == [True] * 3


def test_question_at_the_length_limit_is_answered(learner):
    assert get_reply(learner, "stoicism ".ljust(2000, "?"))["cards"]


@pytest.mark.parametrize(
    "body",
    [
        {},
        {"text": "  "},
        {"text": "a" * 2001},
        {"refine": "shorter"},
        {"refine": "longer", "threadId": "1"},
        {"refine": "deeper", "roadmap": True, "threadId": "1"},
        {"roadmap": True},
    ],
)
def test_invalid_request_is_rejected(learner, body):
    assert post_ask(learner, **body).status_code == 400


def test_short_list_is_quoted_with_its_introduction(learner, add_item):
    body = "A tea ceremony has three principles:\n\n- harmony\n- respect\n- purity\n"
    add_item(title="Tea ceremony", segments=[SegmentDraft(SegmentKind.SECTION, body)])
    expected = "A tea ceremony has three principles: harmony; respect; purity."
    assert get_reply(learner, "principles of the tea ceremony")["message"]["text"] == expected
