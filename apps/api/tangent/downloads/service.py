"""Authorizing and re-validating the downloads of one device."""

from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from tangent.catalog.cards import load_cards
from tangent.catalog.media import get_media_size
from tangent.catalog.models import ContentItem, Segment
from tangent.catalog.service import build_item, get_published_item, list_segments
from tangent.catalog.types import ItemType, SegmentKind
from tangent.downloads.models import Download, DownloadState
from tangent.downloads.schemas import (
    DownloadFile,
    DownloadList,
    DownloadManifest,
    DownloadRecord,
    DownloadReport,
    DownloadRequest,
    DownloadValidation,
    ExpiryReason,
)
from tangent.errors import InvalidRequestError, PaymentRequiredError
from tangent.http.context import UserContext

VALIDATION_LIFETIME = timedelta(days=7)


def start_download(context: UserContext, request: DownloadRequest) -> DownloadManifest:
    if not context.has_premium:
        raise PaymentRequiredError("download_locked", "Downloads are part of Premium.")
    item = get_published_item(context.session, request.item_id)
    media_urls = _list_audio_urls(context.session, item)
    if not media_urls:
        raise InvalidRequestError("not_downloadable", "This has no audio to download.")
    files = [
        DownloadFile(media_id=media_id, size_bytes=get_media_size(context.settings, media_url))
        for media_id, media_url in media_urls.items()
    ]

    download = context.session.merge(_build_download(context, item.id))
    download.local_path = request.local_path
    download.bytes = sum(file.size_bytes or 0 for file in files)
    download.state = DownloadState.DOWNLOADING
    return DownloadManifest(
        item=build_item(context, item),
        segments=list_segments(context.session, item.id, has_premium=True),
        files=files,
        validated_at=context.now,
    )


def validate_downloads(context: UserContext, reports: list[DownloadReport]) -> DownloadValidation:
    """Replace the device's rows with `reports`, and renew or expire each one."""
    stored_downloads = {download.item_id: download for download in _load_downloads(context)}
    reports_by_item_id = {report.item_id: report for report in reports}
    cards = load_cards(context, reports_by_item_id.keys())
    expiry_reasons = {}
    for item_id, report in reports_by_item_id.items():
        if item_id not in cards:
            expiry_reasons[item_id] = ExpiryReason.WITHDRAWN
            continue
        download = stored_downloads.pop(item_id, None) or _build_download(context, item_id)
        download.local_path = report.local_path
        download.bytes = report.bytes
        download.state = report.state
        if reason := _get_expiry_reason(context, download, is_available=cards[item_id].available):
            download.state = DownloadState.EXPIRED
            expiry_reasons[item_id] = reason
        elif report.state is not DownloadState.EXPIRED:
            download.validated_at = context.now
        context.session.add(download)

    for unreported_download in stored_downloads.values():
        context.session.delete(unreported_download)
    return DownloadValidation(validated_at=context.now, expiry_reasons=expiry_reasons)


def list_downloads(context: UserContext) -> DownloadList:
    return DownloadList(
        items=[DownloadRecord.model_validate(row) for row in _load_downloads(context)]
    )


def _get_expiry_reason(
    context: UserContext, download: Download, *, is_available: bool
) -> ExpiryReason | None:
    if not context.has_premium:
        return ExpiryReason.PREMIUM_ENDED
    if not is_available:
        return ExpiryReason.WITHDRAWN
    is_overdue = download.validated_at <= context.now - VALIDATION_LIFETIME
    if is_overdue and download.state is DownloadState.DONE:
        return ExpiryReason.NOT_VALIDATED
    return None


def _build_download(context: UserContext, item_id: str) -> Download:
    return Download(
        auth_session_id=context.auth_session_id,
        item_id=item_id,
        user_id=context.user.id,
        validated_at=context.now,
    )


def _load_downloads(context: UserContext) -> list[Download]:
    query = select(Download).where(Download.auth_session_id == context.auth_session_id)
    return list(context.session.scalars(query.order_by(Download.item_id)))


def _list_audio_urls(session: Session, item: ContentItem) -> dict[str, str]:
    """Return the stored `media_url` of an episode, or of each narrated chapter, by media id."""
    if item.type is ItemType.PODCAST:
        return {item.id: item.media_url} if item.media_url else {}
    chapters = session.execute(
        select(Segment.id, Segment.media_url)
        .where(Segment.item_id == item.id, Segment.kind == SegmentKind.CHAPTER)
        .order_by(Segment.order)
    )
    return {chapter.id: chapter.media_url for chapter in chapters if chapter.media_url}
