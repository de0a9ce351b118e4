"""Followed feeds, whose new episodes arrive as drafts."""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from tangent.catalog.types import ItemStatus
from tangent.clock import get_current_time
from tangent.errors import InvalidRequestError, NotFoundError
from tangent.events.models import EventName
from tangent.events.service import publish_event
from tangent.runtime import Runtime
from tangent.sources.episodes import EpisodeMatch, enqueue_episodes, match_episodes
from tangent.sources.errors import SourceError
from tangent.sources.fetching import CacheValidators, FetchRequest, fetch_content
from tangent.sources.identity import IdentifiedEpisode, identify_episodes
from tangent.sources.models import FollowedFeed, ImportJob
from tangent.sources.parsers.detection import parse_document
from tangent.sources.parsers.documents import Feed

REFRESH_INTERVAL = timedelta(hours=1)
# For this long after an episode's import, each check tries to fetch its missing transcript.
TRANSCRIPT_RETRY_PERIOD = timedelta(days=7)


def follow_feed(session: Session, job: ImportJob, episodes: Sequence[IdentifiedEpisode]) -> None:
    """Follow the feed that `job` read. Its present `episodes` do not count as new."""
    if job.url is None:
        raise InvalidRequestError("feed_without_link", "Import a feed by its link to follow it.")
    if session.scalar(select(FollowedFeed.id).where(FollowedFeed.url == job.url)):
        return
    now = get_current_time()
    session.add(
        FollowedFeed(
            url=job.url,
            title=job.title,
            cover_url=job.cover_url,
            checked_at=now,
            next_check_at=now + REFRESH_INTERVAL,
            seen_keys=[key for episode in episodes for key in episode.keys],
        )
    )


def list_feeds(session: Session) -> Sequence[FollowedFeed]:
    return session.scalars(select(FollowedFeed).order_by(FollowedFeed.title)).all()


def get_feed(session: Session, feed_id: str) -> FollowedFeed:
    feed = session.get(FollowedFeed, feed_id)
    if feed is None:
        raise NotFoundError("feed_not_found", "This feed isn't followed.")
    return feed


def refresh_due_feeds(runtime: Runtime) -> None:
    with runtime.open_session() as session:
        is_due = FollowedFeed.next_check_at <= get_current_time()
        feeds = session.scalars(select(FollowedFeed).where(is_due)).all()
    for feed in feeds:
        refresh_feed(runtime, feed)


def refresh_feed(runtime: Runtime, feed: FollowedFeed) -> list[ImportJob]:
    """Fetch `feed` with a conditional request and return the jobs that it causes."""
    # Scheduling first keeps a feed that causes an unexpected error from being fetched in a loop.
    _record_check(runtime, feed.id)
    request = FetchRequest(feed.url, CacheValidators(feed.etag, feed.last_modified))
    try:
        content, result = fetch_content(runtime.services.source_fetcher, request)
        document = parse_document(content, url=result.url) if result.is_modified else None
        if result.is_modified and not isinstance(document, Feed):
            raise SourceError("This link no longer leads to a feed.")
    except SourceError as error:
        _record_check(runtime, feed.id, error)
        return []
    episodes = identify_episodes(document.episodes) if isinstance(document, Feed) else []
    with runtime.open_transaction() as session:
        stored_feed = session.get(FollowedFeed, feed.id)
        if stored_feed is None:
            return []
        jobs = _enqueue_changes(session, stored_feed, episodes)
        # A job can end without its transcript, so the check after it reads the whole feed again.
        validators = CacheValidators() if jobs else result.validators
        stored_feed.etag, stored_feed.last_modified = validators.etag, validators.last_modified
        publish_event(session, EventName.IMPORT, {"feedId": feed.id})
        return jobs


def _record_check(runtime: Runtime, feed_id: str, error: SourceError | None = None) -> None:
    retry_after = timedelta(seconds=error.retry_after_sec or 0) if error else timedelta()
    with runtime.open_transaction() as session:
        if feed := session.get(FollowedFeed, feed_id):
            feed.checked_at = get_current_time()
            feed.next_check_at = feed.checked_at + max(REFRESH_INTERVAL, retry_after)
            feed.failure_reason = error.message if error else None
            if error:
                publish_event(session, EventName.IMPORT, {"feedId": feed_id})


def _enqueue_changes(
    session: Session, feed: FollowedFeed, episodes: Sequence[IdentifiedEpisode]
) -> list[ImportJob]:
    seen_keys = set(feed.seen_keys)
    retry_cutoff_time = get_current_time() - TRANSCRIPT_RETRY_PERIOD

    def needs_import(match: EpisodeMatch) -> bool:
        if match.item is None:
            return seen_keys.isdisjoint(match.identified.keys)
        has_changed = not seen_keys.issuperset(match.identified.keys)
        return has_changed or (not match.is_imported and match.item.created_at > retry_cutoff_time)

    matches = list(filter(needs_import, match_episodes(session, episodes)))
    feed.seen_keys = sorted(seen_keys.union(*(episode.keys for episode in episodes)))
    return enqueue_episodes(session, matches, ItemStatus.DRAFT)
