from flask import redirect
from werkzeug import Response

from tangent.catalog import media, service
from tangent.catalog.schemas import CardList, Item, MediaLink, SegmentList, Topic, TopicList
from tangent.catalog.topics import TOPIC_NAMES
from tangent.http.context import PublicContext, UserContext
from tangent.http.router import Router
from tangent.users.models import Role

COVER_CACHE_SEC = 30 * 24 * 60 * 60

router = Router("catalog")


@router.get("/topics")
def list_topics(context: PublicContext) -> TopicList:
    """List the topics that a user can pick."""
    return TopicList(items=[Topic(id=key, name=name) for key, name in TOPIC_NAMES.items()])


@router.get("/items/<item_id>")
def get_item(context: UserContext, item_id: str) -> Item:
    """Return a published item."""
    return service.build_item(context, service.get_published_item(context.session, item_id))


@router.get("/items/<item_id>/segments")
def list_segments(context: UserContext, item_id: str) -> SegmentList:
    """List the segments that the user's tier may read, ordered by kind and then by `order`."""
    item = service.get_published_item(context.session, item_id)
    return service.list_segments(context.session, item.id, has_premium=context.has_premium)


@router.get("/items/<item_id>/related")
def list_related_items(context: UserContext, item_id: str) -> CardList:
    """List connected items of the other media types, closest first."""
    item = service.get_published_item(context.session, item_id)
    return CardList(items=service.list_related_cards(context, item))


@router.get("/media/<media_id>")
def get_media_link(context: UserContext, media_id: str) -> MediaLink:
    """Return an expiring URL for an item's media, or for a chapter's narration."""
    is_preview = context.user.role is Role.EDITOR
    media_url = service.get_media_url(
        context.session, media_id, has_premium=context.has_premium, is_preview=is_preview
    )
    return media.build_media_link(context, media_id, media_url, is_preview=is_preview)


@router.get("/files/<token>/<file_name>", media_type="application/octet-stream")
def get_media_file(context: PublicContext, token: str, file_name: str) -> Response:
    """Serve a signed URL, with Range support, or redirect to the publisher's file."""
    media_id, is_preview = media.read_media_token(context.settings, token)
    # The tier was checked when the URL was signed.
    media_url = service.get_media_url(
        context.session, media_id, has_premium=True, is_preview=is_preview
    )
    if media.is_remote_url(media_url):
        return redirect(media_url)
    return media.send_media_file(media.get_media_path(context.settings, media_url))


@router.get("/covers/<token>", media_type="image/*")
def get_cover(context: PublicContext, token: str) -> Response:
    """Serve a cover stored on this server."""
    return media.send_media_file(media.get_cover_path(context.settings, token), COVER_CACHE_SEC)
