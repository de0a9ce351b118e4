import json

import pytest
from click.testing import CliRunner

from tangent.cli import LazyGroup
from tests.sources.builders import CASES_DIRECTORY, FEED_URL, PROSE, build_entry, build_feed
from tests.support import withdraw_stored_item

DATED_FEED = str(CASES_DIRECTORY / "feed-date-formats.xml")


@pytest.mark.parametrize(
    ("file_name", "kind", "list_name", "first_entry"),
    [
        (
            "feed-duration-formats.xml",
            "feed",
            "episodes",
            {
                "title": "Lesson 1",
                "mediaUrl": "https://example.com/media/1.mp3",
                "durationSec": 1830,
                "publishedAt": "2024-03-04T09:00:00Z",
            },
        ),
        (
            "transcript-bom-crlf-mixed-separators.srt",
            "transcript",
            "lines",
            {"startSec": 1, "text": "Tides follow the moon.", "speaker": None},
        ),
        (
            "chapters-hidden-markers.json",
            "chapters",
            "chapters",
            {"startSec": 0, "title": "Opening"},
        ),
        ("book-manifest-paths.epub", "book", "chapters", {"title": "Soil", "wordCount": 320}),
        ("wiki-wrapped-headings-and-math.json", "wiki", "sections", {"title": None, "level": 1}),
    ],
)
def test_inspect_prints_json_without_a_runtime(file_name, kind, list_name, first_entry):
    result = CliRunner().invoke(
        LazyGroup(), ["sources", "inspect", f"{CASES_DIRECTORY}/{file_name}"]
    )

    description = json.loads(result.stdout)
    assert (description["kind"], description[list_name][0]) == (kind, first_entry)


def test_inspect_names_the_fault_of_a_bad_file(run_command, tmp_path):
    (tmp_path / "empty.xml").touch()

    result = run_command("sources", "inspect", str(tmp_path / "empty.xml"))

    assert (result.exit_code, result.stderr) == (1, "Error: This file is empty.\n")


def test_published_episodes_are_in_the_feed(run_command, learner):
    run_command("sources", "import", "--publish", DATED_FEED)

    assert len(learner.get("/feed").json["items"]) == 6


def test_second_import_adds_nothing(run_command):
    run_command("sources", "import", DATED_FEED)

    result = run_command("sources", "import", DATED_FEED)

    assert result.stdout.endswith("0 imported, 6 already imported, 0 failed.\n")


def test_import_does_not_publish_a_withdrawn_item_again(run_command, console, runtime):
    arguments = ("sources", "import", "--publish", "--latest", "1", DATED_FEED)
    run_command(*arguments)
    withdraw_stored_item(runtime, console.list_items()[0].id)

    run_command(*arguments)

    assert [item.status for item in console.list_items()] == ["withdrawn"]


@pytest.mark.parametrize(
    ("options", "expected"),
    [(("--latest", "2"), ["Lesson 4", "Lesson 5"]), (("--match", "SON 3"), ["Lesson 3"])],
)
def test_options_pick_episodes(run_command, console, options, expected):
    run_command("sources", "import", *options, DATED_FEED)

    assert [item.title for item in console.list_items()] == expected


def test_failed_import_is_listed_and_can_be_retried(run_command, console, fetcher):
    assert run_command("sources", "import", "https://example.com/lamps.md").exit_code == 1
    job_id, status, *_ = run_command("sources", "queue").stdout.split()
    fetcher.responses["https://example.com/lamps.md"] = f"# Lamps\n\n{PROSE}"

    result = run_command("sources", "retry", job_id)

    assert (status, result.exit_code, len(console.list_items())) == ("failed", 0, 1)


def test_dismiss_empties_the_queue(run_command, console):
    run_command("sources", "dismiss", console.import_link(FEED_URL)["id"])

    assert run_command("sources", "queue").stdout == "The import queue is empty.\n"


def test_refresh_imports_a_followed_feeds_new_episodes(run_command, console, fetcher):
    fetcher.responses[FEED_URL] = build_feed(build_entry(1))
    run_command("sources", "import", "--follow", "--latest", "0", FEED_URL)
    fetcher.responses[FEED_URL] = build_feed(build_entry(2), build_entry(1))

    run_command("sources", "refresh")

    assert [(item.title, item.status) for item in console.list_items()] == [("Lesson 2", "draft")]


def test_unfollow_removes_the_feed(run_command, fetcher):
    fetcher.responses[FEED_URL] = build_feed(build_entry())
    run_command("sources", "import", "--follow", FEED_URL)

    run_command("sources", "unfollow", run_command("sources", "feeds").stdout.split()[0])

    assert run_command("sources", "feeds").stdout == "No feed is followed.\n"
