from dataclasses import replace

import pytest

from tangent.catalog.types import ItemType, SegmentKind
from tests.support import build_segment_drafts


class FailingFetcher:
    def fetch(self, request, destination):
        pytest.fail(f"A request handler fetched {request.url}")


@pytest.fixture
def services(services):
    return replace(services, source_fetcher=FailingFetcher())


@pytest.fixture
def known_values(settings, add_item, premium):
    """Values that let a request pass validation and reach its service, by field name."""
    (settings.media_directory / "audio.m4a").write_bytes(b"audio")
    item_ids = [
        add_item(
            type=item_type,
            title=f"Stoicism as a {item_type}",
            summary=f"Stoicism is a school of philosophy that this {item_type} describes in full.",
            media_url="audio.m4a",
            segments=build_segment_drafts(SegmentKind.INSIGHT, 3),
        )
        for item_type in ItemType
    ]
    segment_id = premium.get(f"/items/{item_ids[0]}/segments").json["items"][0]["id"]
    return {
        "itemId": item_ids[0],
        "mediaId": item_ids[0],
        "segmentId": segment_id,
        "email": "reader@example.com",
        "url": "https://example.com/feed.xml",
        "text": "What is stoicism?",
        "q": "stoicism",
    }
