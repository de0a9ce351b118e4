import pytest

from tangent.catalog.drafts import SegmentDraft
from tangent.catalog.types import ItemType, SegmentKind
from tests.search.support import search_items, search_titles


@pytest.fixture
def stoicism(add_item):
    add_item(title="Stoicism", summary="A school of philosophy.")
    add_item(title="Meditations", summary="A Stoic notebook.", type=ItemType.BOOK)
    add_item(title="Gravity", summary="Mass curves spacetime.", topics=["science"])


@pytest.mark.parametrize(
    "query", ["stoicism", "Stoic", "STOICS", "stoicsm", "stoicizm", "sotic", "stoiccism", "stoi"]
)
def test_variants_and_typos_find_the_same_items(learner, stoicism, query):
    assert search_titles(learner, query) == ["Stoicism", "Meditations"]


@pytest.mark.parametrize(
    "query",
    ['"gravity', "gravity*", "-gravity", "NOT gravity", "title:gravity 🚀", "gravity'; --\0"],
)
def test_operators_and_emoji_are_plain_text(learner, stoicism, query):
    assert search_titles(learner, query) == ["Gravity"]


@pytest.mark.parametrize("query", ["", " ", "🚀", "%", "the", "xylophone"])
def test_query_without_a_match_returns_nothing(learner, stoicism, query):
    assert search_titles(learner, query) == []


def test_empty_catalog_returns_nothing(learner):
    assert search_titles(learner, "gravity") == []


@pytest.mark.parametrize("parameters", [{"q": "a" * 501}, {"type": "film"}, {"cursor": "-1"}])
def test_invalid_parameter_is_rejected(learner, parameters):
    assert learner.get("/search", query_string=parameters).status_code == 400


def test_filters_by_type(learner, stoicism):
    assert search_titles(learner, "stoic", type="book") == ["Meditations"]


def test_items_of_a_topic_precede_mentions_of_its_name(learner, add_item):
    add_item(title="Walden", summary="Business, business and more business.")
    add_item(title="Prices", topics=["business"], summary="Markets balance supply and demand.")
    assert search_titles(learner, "Business") == ["Prices", "Walden"]


def test_finds_creator(learner, add_item):
    add_item(title="Walden", creator="Henry David Thoreau")
    assert search_titles(learner, "thoreau") == ["Walden"]


def test_finds_title_of_stop_words(learner, add_item):
    add_item(title="Who We Are")
    assert search_titles(learner, "who we are") == ["Who We Are"]


def test_item_with_all_words_ranks_first(learner, add_item):
    for summary in ("Roman roads were straight.", "Roman concrete was durable.", "Concrete sets."):
        add_item(title=f"Note {len(summary)}", summary=summary)
    passage = search_items(learner, "roman concrete")[0]["passage"]
    assert passage["text"] == "Roman concrete was durable."


def test_transcript_passage_has_its_second(premium, add_item):
    lines = [("We begin with tea.", 0), ("Ultramarine cost a fortune.", 95)]
    segments = [SegmentDraft(SegmentKind.TRANSCRIPT_LINE, text, start_sec=s) for text, s in lines]
    add_item(type=ItemType.PODCAST, segments=segments)
    passage = search_items(premium, "ultramarine")[0]["passage"]
    assert (passage["text"], passage["startSec"]) == lines[1]


def test_highlight_passage_opens_its_chapter(learner, add_item):
    segments = [
        SegmentDraft(SegmentKind.CHAPTER, "He built a cabin.", title="Economy"),
        SegmentDraft(SegmentKind.CHAPTER, "He lived alone.", title="Solitude"),
        SegmentDraft(SegmentKind.CHAPTER_HIGHLIGHT, "Beans need hoeing.", chapter_order=1),
    ]
    add_item(type=ItemType.BOOK, segments=segments)
    passage = search_items(learner, "beans")[0]["passage"]
    position = (passage["segmentKind"], passage["chapterNumber"], passage["sectionTitle"])
    assert position == ("chapter", 2, "Solitude")


def test_passage_marks_matches_in_plain_text(learner, add_item):
    add_item(
        segments=[SegmentDraft(SegmentKind.SECTION, "The **Stoics** met [here](tangent://x).")]
    )
    spans = search_items(learner, "stoicism")[0]["passage"]["spans"]
    expected = [("The ", False), ("Stoics", True), (" met here.", False)]
    assert [(span["text"], span["isMatch"]) for span in spans] == expected


def test_long_passage_is_truncated_around_the_match(learner, add_item):
    add_item(summary=f"{'before ' * 100}ultramarine {'after ' * 100}")
    text = search_items(learner, "ultramarine")[0]["passage"]["text"]
    assert "ultramarine" in text
    assert len(text) < 250


def test_pages_cover_every_match_once(learner, add_item):
    expected_ids = [add_item(title=f"Gravity {'part ' * (number % 3)}") for number in range(45)]
    found_ids, cursor = [], ""
    while cursor is not None:
        page = learner.get("/search", query_string={"q": "gravity", "cursor": cursor}).json
        found_ids += [item["id"] for item in page["items"]]
        cursor = page["nextCursor"]
    assert sorted(found_ids) == sorted(expected_ids)


def test_query_count_does_not_grow_with_results(learner, add_item, record_queries):
    query_counts = []
    for item_count in (1, 15):
        for _ in range(item_count):
            add_item(summary="Gravity bends light.")
        with record_queries() as statements:
            search_items(learner, "gravity")
        query_counts.append(len(statements))
    assert query_counts[0] == query_counts[1]
