"""An editor's choice among the episodes of a feed that has been read."""

from collections.abc import Collection

from sqlalchemy.orm import Session

from tangent.errors import InvalidRequestError
from tangent.sources.episodes import enqueue_episodes, load_feed_episodes, match_episodes
from tangent.sources.following import follow_feed
from tangent.sources.models import ImportJob, ImportStatus
from tangent.sources.schemas import FeedEpisode, FeedEpisodeList, FeedEpisodeQuery
from tangent.sources.service import publish_job_event

EPISODE_PAGE_SIZE = 100


def list_episodes(session: Session, job: ImportJob, query: FeedEpisodeQuery) -> FeedEpisodeList:
    results = [
        (index, identified)
        for index, identified in enumerate(load_feed_episodes(job))
        if query.q.casefold() in identified.episode.title.casefold()
    ]
    end = query.cursor + EPISODE_PAGE_SIZE
    page = results[query.cursor : end]
    matches = match_episodes(session, [identified for _, identified in page])
    items = [
        FeedEpisode(
            index=index,
            type=identified.episode.type,
            title=identified.episode.title,
            duration_sec=identified.episode.duration_sec,
            published_at=identified.episode.published_at,
            has_transcript=identified.episode.has_timed_transcript,
            is_imported=match.is_imported,
        )
        for (index, identified), match in zip(page, matches, strict=True)
    ]
    next_cursor = str(end) if end < len(results) else None
    return FeedEpisodeList(items=items, next_cursor=next_cursor, total_count=len(results))


def select_episodes(
    session: Session, job: ImportJob, indexes: Collection[int], *, follow: bool
) -> list[ImportJob]:
    """Finish the feed's job, and return the jobs of the episodes that are not imported yet."""
    episodes = load_feed_episodes(job)
    if any(index >= len(episodes) for index in indexes):
        raise InvalidRequestError("unknown_episode", "This feed doesn't have that episode.")
    if follow:
        follow_feed(session, job, episodes)
    job.status, job.feed_episodes = ImportStatus.DONE, None
    publish_job_event(session, job)
    selected_episodes = [episodes[index] for index in sorted(set(indexes))]
    return enqueue_episodes(session, match_episodes(session, selected_episodes), job.item_status)
