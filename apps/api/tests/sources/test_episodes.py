import json

import pytest

from tests.sources.builders import (
    CASES_DIRECTORY,
    FEED_URL,
    FIXTURES_URL,
    build_captions,
    build_entry,
    build_feed,
    build_transcript_tag,
)

DATE = "<pubDate>Mon, 04 Mar 2024 09:00:00 GMT</pubDate>"


def list_segments(editor, item, kind):
    editor.post(f"/admin/items/{item.id}/publish")
    segments = editor.get(f"/items/{item.id}/segments").json["items"]
    return [segment for segment in segments if segment["kind"] == kind]


def test_only_picked_episodes_are_imported(console, fetcher):
    fetcher.responses[FEED_URL] = build_feed(*map(build_entry, (1, 2, 3)))

    response = console.import_episodes(FEED_URL, [0, 2])

    assert response.json == {"queuedCount": 2, "duplicateCount": 0}
    assert [item.title for item in console.list_items()] == ["Lesson 1", "Lesson 3"]
    assert console.list_jobs() == []


def test_episode_list_marks_what_is_imported(console, editor, fetcher):
    fetcher.responses[FEED_URL] = build_feed(build_entry(1), build_entry(2))
    console.import_episodes(FEED_URL, [1])

    job = console.import_link(FEED_URL)

    episodes = editor.get(f"/admin/imports/{job['id']}/episodes").json["items"]
    assert (job["status"], job["title"]) == ("awaiting_selection", "Night School")
    assert [episode["isImported"] for episode in episodes] == [False, True]


def test_episode_list_is_filtered_and_paged(console, editor, fetcher):
    fetcher.responses[FEED_URL] = build_feed(*map(build_entry, range(300)))
    path = f"/admin/imports/{console.import_link(FEED_URL)['id']}/episodes?q=lesson 1"

    first_page = editor.get(path).json
    last_page = editor.get(f"{path}&cursor={first_page['nextCursor']}").json

    assert (first_page["totalCount"], len(first_page["items"])) == (111, 100)
    assert (last_page["items"][-1]["index"], last_page["nextCursor"]) == (199, None)


def test_unknown_episode_index_keeps_the_selection_open(console, fetcher):
    fetcher.responses[FEED_URL] = build_feed(build_entry())

    assert console.import_episodes(FEED_URL, [0, 5]).status_code == 400
    assert [job["status"] for job in console.list_jobs()] == ["awaiting_selection"]


def test_changed_guid_or_enclosure_is_the_same_episode(console, run_command):
    episode_counts = []
    for version in ("before", "after"):
        run_command("sources", "import", f"{CASES_DIRECTORY}/feed-changed-identity-{version}.xml")
        episode_counts.append(len(console.list_items()))

    assert episode_counts == [2, 3]
    assert {item.title: item.media_url for item in console.list_items()} == {
        "Lesson 1": "https://example.com/media/1.mp3",
        "Lesson 2": "https://example.com/media/2.mp3?revision=2",
        "Lesson 3": "https://example.com/media/3.mp3",
    }


@pytest.mark.parametrize(
    "changes",
    [
        {"guid": "new", "url": "https://new.example/a.mp3"},
        {"guid": "new", "title": "Corrected"},
        {"title": "Corrected", "url": "https://new.example/a.mp3"},
    ],
)
def test_episode_is_recognized_after_two_of_its_fields_change(console, fetcher, changes):
    fetcher.responses[FEED_URL] = build_feed(build_entry(1, DATE))
    console.import_episodes(FEED_URL, [0])
    fetcher.responses[FEED_URL] = build_feed(build_entry(1, DATE, **changes))

    assert console.import_episodes(FEED_URL, [0]).json == {"queuedCount": 0, "duplicateCount": 1}


def test_episodes_that_share_a_guid_stay_distinct(console, fetcher):
    fetcher.responses[FEED_URL] = build_feed(build_entry(1, guid="a"), build_entry(2, guid="a"))

    console.import_episodes(FEED_URL, [0, 1])
    console.import_episodes(FEED_URL, [0, 1])

    assert len(console.list_items()) == 2


def test_same_guid_in_another_show_is_another_episode(console, fetcher):
    for show in ("a", "b"):
        entry = build_entry(url=f"https://{show}.example/1.mp3")
        fetcher.responses[FEED_URL] = build_feed(entry, title=show)
        console.import_episodes(FEED_URL, [0])

    assert [item.creator for item in console.list_items()] == ["a", "b"]


def test_next_transcript_is_tried_when_one_fails(console, editor, fetcher):
    urls = [f"https://example.com/{name}" for name in ("unreachable", "page", "captions")]
    fetcher.responses = {
        FEED_URL: build_feed(build_entry(1, "".join(map(build_transcript_tag, urls)))),
        urls[1]: "<html><p>Sign in</p></html>",
        urls[2]: build_captions("<v Ada>Tides follow the moon."),
    }

    console.import_episodes(FEED_URL, [0])

    (item,) = console.list_items()
    (line,) = list_segments(editor, item, "transcript_line")
    assert (line["speaker"], line["body"], item.duration_sec) == (
        "Ada",
        "Tides follow the moon.",
        3,
    )


def test_unreachable_transcripts_leave_notes_and_the_host_is_not_asked_again(
    console, editor, fetcher
):
    tag = build_transcript_tag("https://offline.example/a.vtt")
    fetcher.responses[FEED_URL] = build_feed(*(build_entry(number, tag) for number in range(8)))

    console.import_episodes(FEED_URL, list(range(8)))

    items = console.list_items()
    notes = editor.get(f"/admin/items/{items[-1].id}").json["notes"]
    assert len(items) == 8
    assert any("Couldn't find the host." in note["message"] for note in notes)
    assert sum("offline" in request.url for request in fetcher.requests) == 3


def test_linked_chapters_become_key_moments(console, editor, fetcher):
    chapters = [{"startTime": 0, "title": "Moon"}, {"startTime": 60, "title": "Sun"}]
    fetcher.responses = {
        FEED_URL: build_feed(build_entry(1, '<podcast:chapters href="chapters.json"/>')),
        "https://example.com/chapters.json": json.dumps({"chapters": chapters}),
    }

    console.import_episodes(FEED_URL, [0])

    moments = list_segments(editor, console.list_items()[0], "key_moment")
    assert [(moment["startSec"], moment["title"]) for moment in moments] == [
        (0, "Moon"),
        (60, "Sun"),
    ]


def test_latest_episode_becomes_the_newest_item(console, fetcher):
    later_date = DATE.replace("2024", "2025")
    fetcher.responses[FEED_URL] = build_feed(build_entry(2, later_date), build_entry(1, DATE))

    console.import_episodes(FEED_URL, [0, 1])

    assert [item.title for item in console.list_items()] == ["Lesson 1", "Lesson 2"]


def build_video_feed(url, extra=""):
    entry = build_entry(1, extra, url=url).replace("audio/mpeg", "video/mp4")
    return build_feed('<itunes:image href="https://example.com/show.jpg"/>', entry)


def test_video_without_an_image_gets_a_poster_frame_and_still_streams(console, fetcher):
    url = f"{FIXTURES_URL}/the-waggle-dance.mp4"
    fetcher.responses[FEED_URL] = build_video_feed(url)

    console.import_episodes(FEED_URL, [0])

    (item,) = console.list_items()
    assert (item.media_url, console.list_files()) == (url, ["cover.jpg"])
    assert item.cover_url.endswith("/cover.jpg")


def test_video_with_its_own_image_is_not_downloaded(console, fetcher):
    image_tag = '<itunes:image href="https://example.com/1.jpg"/>'
    fetcher.responses[FEED_URL] = build_video_feed("https://example.com/1.mp4", image_tag)

    console.import_episodes(FEED_URL, [0])

    assert [request.url for request in fetcher.requests] == [FEED_URL]


def test_unreachable_video_keeps_the_image_of_its_show(console, editor, fetcher):
    fetcher.responses[FEED_URL] = build_video_feed("https://example.com/1.mp4")

    console.import_episodes(FEED_URL, [0])

    item = editor.get(f"/admin/items/{console.list_items()[0].id}").json
    assert item["coverUrl"] == "https://example.com/show.jpg"
    assert item["notes"][0]["message"].startswith("No poster frame")


def test_double_hyphen_of_a_description_becomes_a_dash(console, fetcher):
    description = "<description>Tides follow the moon -- and also the sun.</description>"
    fetcher.responses[FEED_URL] = build_feed(build_entry(1, description))

    console.import_episodes(FEED_URL, [0])

    assert console.list_items()[0].teaser_text == "Tides follow the moon — and also the sun."
