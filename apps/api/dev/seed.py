"""Prepares the dev database."""

import shutil
from datetime import timedelta

from sqlalchemy import select

from dev.catalog.loader import MEDIA_DIRECTORY, MEDIA_PREFIX, load_sample_drafts
from dev.logins import TEST_LOGINS, create_test_login
from tangent.catalog.drafts import ItemDraft
from tangent.catalog.models import ContentItem
from tangent.catalog.publishing import create_item, publish_item
from tangent.catalog.types import ItemType
from tangent.clock import get_current_time
from tangent.feed.relations import refresh_relations
from tangent.migrations import upgrade_database
from tangent.runtime import Runtime

PUBLICATION_INTERVAL = timedelta(hours=10)


def prepare_database(runtime: Runtime) -> None:
    upgrade_database(runtime.engine)
    for email in TEST_LOGINS:
        create_test_login(runtime, email)


def publish_sample_catalog(runtime: Runtime) -> None:
    """Publish the sample items that the database lacks. Stored items keep an editor's changes."""
    drafts = load_sample_drafts()
    with runtime.open_transaction() as session:
        stored_ids = set(session.scalars(select(ContentItem.id).where(ContentItem.id.in_(drafts))))
        missing_ids = [
            item_id for item_id in _interleave_types(drafts) if item_id not in stored_ids
        ]
        if not missing_ids:
            return
        media_directory = runtime.settings.media_directory / MEDIA_PREFIX
        shutil.copytree(MEDIA_DIRECTORY, media_directory, dirs_exist_ok=True)
        now = get_current_time()
        for index, item_id in enumerate(missing_ids):
            item = create_item(session, drafts[item_id], item_id=item_id)
            publish_item(session, item)
            item.published_at = now - index * PUBLICATION_INTERVAL
    refresh_relations(runtime)


def _interleave_types(drafts: dict[str, ItemDraft]) -> list[str]:
    """Return the ids with each type spread evenly, and its featured items before its others."""
    positions: dict[str, float] = {}
    for item_type in ItemType:
        item_ids = [item_id for item_id, draft in drafts.items() if draft.type is item_type]
        item_ids.sort(key=lambda item_id: (drafts[item_id].featured, item_id), reverse=True)
        positions |= {item_id: index / len(item_ids) for index, item_id in enumerate(item_ids)}
    return sorted(positions, key=lambda item_id: positions[item_id])
