"""Recognition of a source that was imported before."""

import hashlib
from collections import Counter
from collections.abc import Sequence

from pydantic import BaseModel
from sqlalchemy import select
from sqlalchemy.orm import Session

from tangent.sources.models import SourceKey
from tangent.sources.parsers.documents import Episode

_KEYS_PER_QUERY = 5000


class IdentifiedEpisode(BaseModel):
    episode: Episode
    # Episodes that share any key are the same. The first key is the most specific.
    keys: list[str]


def build_key(*parts: object) -> str:
    return hashlib.sha256("\0".join(map(str, parts)).encode()).hexdigest()[:32]


def identify_episodes(episodes: Sequence[Episode]) -> list[IdentifiedEpisode]:
    """Give each episode keys that survive a change of its guid, media URL, title or date.

    A key that several episodes of the feed share, such as a reused guid, identifies none.
    """
    key_lists = [_list_episode_keys(episode) for episode in episodes]
    key_counts = Counter(key for keys in key_lists for key in keys)
    return [
        IdentifiedEpisode(episode=episode, keys=[key for key in keys if key_counts[key] == 1])
        for episode, keys in zip(episodes, key_lists, strict=True)
    ]


def _list_episode_keys(episode: Episode) -> list[str]:
    # Guids such as "1" are unique only within a show, and a feed's own URL can change.
    show, title = episode.show_title.casefold(), episode.title.casefold()
    media_path = episode.media_url.partition("://")[2].partition("?")[0]
    keys = [
        build_key("episode", episode.guid or episode.title, episode.media_url),
        build_key("guid", show, episode.guid or episode.media_url),
        build_key("media and title", media_path, title),
    ]
    if episode.published_at:
        timestamp = episode.published_at.timestamp()
        keys.append(build_key("media and date", episode.media_url, timestamp))
        keys.append(build_key("title and date", show, title, timestamp))
    return keys


def load_item_ids(session: Session, keys: Sequence[str]) -> dict[str, str]:
    """Return the item id for each of `keys` that is known."""
    item_ids: dict[str, str] = {}
    for start in range(0, len(keys), _KEYS_PER_QUERY):
        condition = SourceKey.key.in_(keys[start : start + _KEYS_PER_QUERY])
        item_ids |= {
            row.key: row.item_id for row in session.scalars(select(SourceKey).where(condition))
        }
    return item_ids


def find_item_ids(session: Session, key_lists: Sequence[Sequence[str]]) -> list[str | None]:
    """Return, for each list, the item id of its first known key."""
    item_ids = load_item_ids(session, [key for keys in key_lists for key in keys])
    return [next(filter(None, map(item_ids.get, keys)), None) for keys in key_lists]


def find_item_id(session: Session, keys: Sequence[str]) -> str | None:
    return find_item_ids(session, [keys])[0]


def store_keys(session: Session, item_id: str, keys: Sequence[str]) -> None:
    known_keys = load_item_ids(session, keys)
    session.add_all(SourceKey(key=key, item_id=item_id) for key in keys if key not in known_keys)
    session.flush()
