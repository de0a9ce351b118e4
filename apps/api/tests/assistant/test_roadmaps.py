import pytest

from tangent.catalog.drafts import SegmentDraft
from tangent.catalog.types import SegmentKind
from tests.assistant.support import get_reply
from tests.support import post_interaction, withdraw_stored_item

pytestmark = pytest.mark.usefixtures("catalog")


@pytest.fixture
def roadmap_path(learner, catalog):
    return f"/ai/roadmaps/{get_reply(learner, 'stoicism', roadmap=True)['message']['id']}"


def test_steps_go_from_overview_to_depth(learner, catalog, roadmap_path):
    steps = learner.get(roadmap_path).json["steps"]
    item_ids = [catalog.article_id, catalog.video_id, catalog.podcast_id, catalog.book_id]
    assert [(s["step"], *s["itemIds"]) for s in steps] == list(enumerate(item_ids, start=1))


def test_step_title_gives_the_role_and_the_item(learner, roadmap_path):
    assert [step["title"] for step in learner.get(roadmap_path).json["steps"]] == [
        "Start here: Stoicism",
        "See it explained: Circles",
        "Listen in: Control",
        "Go deeper: Meditations",
    ]


def test_topic_starts_with_an_item_whose_main_topic_it_is(learner, add_item):
    for title, topics in (("Fresco", ["art", "history"]), ("Pottery", ["history", "art"])) * 2:
        section = SegmentDraft(SegmentKind.SECTION, f"{title} is a craft with many traditions.")
        add_item(title=title, topics=topics, segments=[section])
    assert get_reply(learner, "art", roadmap=True)["message"]["roadmap"][0]["title"].endswith(
        "Fresco"
    )


def test_roadmap_has_title_and_total_time(learner, roadmap_path):
    roadmap = learner.get(roadmap_path).json
    assert (roadmap["title"], roadmap["totalDurationSec"]) == ("Stoicism from scratch", 32 * 60)


def test_roadmap_has_at_most_seven_distinct_steps(learner, add_item):
    for number in range(8):
        section = SegmentDraft(SegmentKind.SECTION, f"Volcano number {number} erupted last year.")
        add_item(title=f"Volcano {number}", segments=[section])
    steps = get_reply(learner, "volcano", roadmap=True)["message"]["roadmap"]
    assert len({step["itemIds"][0] for step in steps}) == len(steps) == 7


def test_subject_with_too_few_items_has_no_roadmap(learner):
    message = get_reply(learner, "volcano", roadmap=True)["message"]
    assert (message["roadmap"], message["note"]) == (None, "Nothing in the app yet")


def test_roadmap_from_an_answer_uses_its_subject(learner):
    thread_id = get_reply(learner, "Who founded Stoicism?")["threadId"]
    message = get_reply(learner, None, threadId=thread_id, roadmap=True)["message"]
    assert message["roadmapTitle"] == "Stoicism from scratch"


def test_completing_an_item_completes_its_step(learner, catalog, roadmap_path):
    post_interaction(learner, catalog.video_id, "view", progress=0.9)
    roadmap = learner.get(roadmap_path).json
    assert [step["completed"] for step in roadmap["steps"]] == [False, True, False, False]
    assert roadmap["completedStepCount"] == 1


def test_withdrawn_step_is_omitted(learner, catalog, roadmap_path, runtime):
    withdraw_stored_item(runtime, catalog.video_id)
    assert [step["step"] for step in learner.get(roadmap_path).json["steps"]] == [1, 2, 3]


def test_roadmaps_are_listed(learner, roadmap_path):
    get_reply(learner)
    assert learner.get("/ai/roadmaps").json["items"] == [learner.get(roadmap_path).json]


def test_other_user_cannot_read_a_roadmap(premium, roadmap_path):
    assert premium.get(roadmap_path).status_code == 404
