from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import func, select

from tangent.billing.models import Tier
from tangent.catalog.types import ItemType, SegmentKind
from tangent.clock import get_current_time
from tangent.downloads.jobs import expire_downloads
from tangent.downloads.models import Download
from tangent.downloads.schemas import MAX_DOWNLOADS_PER_DEVICE
from tangent.jobs import JOB_INTERVALS
from tests.support import build_segment_drafts, expire_premium, withdraw_stored_item

AUDIO_BYTE_COUNT = 1234
LOCAL_PATH = "downloads/user/directory"


@pytest.fixture(autouse=True)
def audio_file(settings):
    (settings.media_directory / "audio.m4a").write_bytes(bytes(AUDIO_BYTE_COUNT))


@pytest.fixture
def episode_id(add_item):
    lines = build_segment_drafts(SegmentKind.TRANSCRIPT_LINE, 10)
    return add_item(type=ItemType.PODCAST, media_url="audio.m4a", segments=lines)


def start_download(client, item_id, local_path=LOCAL_PATH):
    return client.post("/downloads", json={"itemId": item_id, "localPath": local_path})


def report_downloads(client, *item_ids, state="done"):
    fields = {"localPath": LOCAL_PATH, "bytes": AUDIO_BYTE_COUNT, "state": state}
    items = [{"itemId": item_id, **fields} for item_id in item_ids]
    return client.put("/downloads", json={"items": items})


def get_states(client):
    return {row["itemId"]: row["state"] for row in client.get("/downloads").json["items"]}


def advance_time(**offset):
    return time_machine.travel(get_current_time() + timedelta(**offset))


def test_a_free_user_is_refused_and_no_row_is_created(learner, episode_id):
    response = start_download(learner, episode_id)
    assert (response.status_code, response.json["error"]["code"]) == (402, "download_locked")
    assert get_states(learner) == {}


def test_an_episode_manifest_has_the_whole_transcript_and_the_file_size(premium, episode_id):
    manifest = start_download(premium, episode_id).json
    assert len(manifest["segments"]["items"]) == 10
    assert manifest["files"] == [{"mediaId": episode_id, "sizeBytes": AUDIO_BYTE_COUNT}]
    assert get_states(premium) == {episode_id: "downloading"}


def test_a_book_manifest_lists_each_narrated_chapter(premium, add_item):
    narrated = build_segment_drafts(SegmentKind.CHAPTER, 3, media_url="audio.m4a")
    unnarrated = build_segment_drafts(SegmentKind.CHAPTER, 1)
    book_id = add_item(type=ItemType.BOOK, segments=narrated + unnarrated)
    manifest = start_download(premium, book_id).json
    chapter_ids = [segment["id"] for segment in manifest["segments"]["items"]]
    assert [file["mediaId"] for file in manifest["files"]] == chapter_ids[:3]


def test_the_size_of_a_publisher_file_is_unknown(premium, add_item):
    item_id = add_item(type=ItemType.PODCAST, media_url="https://example.com/episode.mp3")
    assert start_download(premium, item_id).json["files"][0]["sizeBytes"] is None


def test_a_video_is_not_downloadable(premium, add_item):
    response = start_download(premium, add_item(type=ItemType.VIDEO, media_url="audio.m4a"))
    assert response.json["error"]["code"] == "not_downloadable"


def test_a_withdrawn_item_is_not_downloadable(premium, runtime, episode_id):
    withdraw_stored_item(runtime, episode_id)
    assert start_download(premium, episode_id).status_code == 404


@pytest.mark.parametrize("local_path", ["/var/mobile/audio", "file:///audio", "../audio", ""])
def test_the_local_path_must_be_relative(premium, episode_id, local_path):
    assert start_download(premium, episode_id, local_path).status_code == 400


@pytest.mark.parametrize("state", ["queued", "downloading", "done", "failed", "expired"])
def test_the_reported_state_is_stored(premium, episode_id, state):
    assert report_downloads(premium, episode_id, state=state).json["expiryReasons"] == {}
    assert get_states(premium) == {episode_id: state}


def test_an_unreported_download_is_deleted_on_that_device_only(create_client, episode_id):
    phone, tablet = (create_client(email="user@example.com", tier=Tier.PREMIUM) for _ in range(2))
    report_downloads(phone, episode_id)
    report_downloads(tablet, episode_id)
    report_downloads(phone)
    assert (get_states(phone), get_states(tablet)) == ({}, {episode_id: "done"})


def test_signing_out_deletes_the_rows_of_the_device(premium, runtime, episode_id):
    report_downloads(premium, episode_id)
    premium.post("/auth/logout")
    with runtime.open_session() as session:
        assert session.scalar(select(func.count()).select_from(Download)) == 0


def test_validation_renews_a_download_for_seven_days(premium, runtime, episode_id):
    report_downloads(premium, episode_id)
    with advance_time(days=6):
        report_downloads(premium, episode_id)
    with advance_time(days=12):
        expire_downloads(runtime)
        assert get_states(premium) == {episode_id: "done"}


def test_a_late_validation_expires_the_download_without_the_job(premium, episode_id):
    report_downloads(premium, episode_id)
    with advance_time(days=7):
        reasons = report_downloads(premium, episode_id).json["expiryReasons"]
    assert reasons == {episode_id: "not_validated"}


def test_an_expired_download_can_be_downloaded_again(premium, runtime, episode_id):
    report_downloads(premium, episode_id)
    with advance_time(days=8):
        expire_downloads(runtime)
        start_download(premium, episode_id)
        assert report_downloads(premium, episode_id).json["expiryReasons"] == {}


def test_validation_expires_downloads_on_return_to_free(premium, runtime, episode_id):
    report_downloads(premium, episode_id)
    expire_premium(runtime, premium.user_id)
    reasons = report_downloads(premium, episode_id).json["expiryReasons"]
    assert reasons == {episode_id: "premium_ended"}
    assert get_states(premium) == {episode_id: "expired"}


def test_validation_expires_withdrawn_and_unknown_items(premium, runtime, episode_id):
    withdraw_stored_item(runtime, episode_id)
    reasons = report_downloads(premium, episode_id, "unknown").json["expiryReasons"]
    assert reasons == {episode_id: "withdrawn", "unknown": "withdrawn"}


def test_the_scheduled_job_expires_a_download_after_seven_days(premium, runtime, episode_id):
    assert expire_downloads in JOB_INTERVALS
    report_downloads(premium, episode_id)
    with advance_time(days=7):
        expire_downloads(runtime)
    assert get_states(premium) == {episode_id: "expired"}


def test_the_job_expires_the_downloads_of_free_users_only(create_client, runtime, episode_id):
    lapsed, active = (create_client(tier=Tier.PREMIUM) for _ in range(2))
    report_downloads(lapsed, episode_id)
    report_downloads(active, episode_id)
    expire_premium(runtime, lapsed.user_id)
    expire_downloads(runtime)
    assert (get_states(lapsed)[episode_id], get_states(active)[episode_id]) == ("expired", "done")


def test_an_inventory_past_the_limit_is_refused(premium):
    item_ids = map(str, range(MAX_DOWNLOADS_PER_DEVICE + 1))
    assert report_downloads(premium, *item_ids).status_code == 400


def test_the_query_count_does_not_grow_with_the_inventory(create_client, add_item, record_queries):
    item_ids = [add_item() for _ in range(20)]
    query_counts = []
    for item_count in (2, 20):
        client = create_client(tier=Tier.PREMIUM)
        with record_queries() as statements:
            report_downloads(client, *item_ids[:item_count])
            report_downloads(client, *item_ids[:item_count])
            report_downloads(client)
        query_counts.append(len(statements))
    assert query_counts[0] == query_counts[1]
