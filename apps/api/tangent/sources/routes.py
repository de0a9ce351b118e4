from typing import get_args
from urllib.parse import unquote

from flask import request

from tangent.errors import InvalidRequestError
from tangent.http.context import EditorContext
from tangent.http.router import Router
from tangent.sources import following, selection, service
from tangent.sources.limits import MAX_DOCUMENT_BYTES, MAX_MEDIA_BYTES
from tangent.sources.schemas import (
    EpisodeSelection,
    EpisodeSelectionResult,
    FeedEpisodeList,
    FeedEpisodeQuery,
    FollowedFeedList,
    FollowedFeedRecord,
    ImportLimits,
    ImportList,
    ImportPageQuery,
    ImportRecord,
    LinkImportRequest,
    UploadImportForm,
)
from tangent.sources.storage import InputRole

IMPORT_PAGE_SIZE = 100
UPLOAD_FIELDS: tuple[InputRole, ...] = get_args(InputRole)

router = Router("sources")


@router.get("/admin/imports")
def list_imports(context: EditorContext, query: ImportPageQuery) -> ImportList:
    """The imports that are queued, running, failed or awaiting a selection, oldest first."""
    jobs = service.list_open_jobs(context.session, query.cursor, IMPORT_PAGE_SIZE + 1)
    page = jobs[:IMPORT_PAGE_SIZE]
    return ImportList(
        items=[ImportRecord.model_validate(job) for job in page],
        next_cursor=str(page[-1].number) if len(jobs) > len(page) else None,
        total_count=service.count_open_jobs(context.session),
        limits=ImportLimits(max_media_bytes=MAX_MEDIA_BYTES, max_document_bytes=MAX_DOCUMENT_BYTES),
    )


@router.post("/admin/imports")
def import_link(context: EditorContext, body: LinkImportRequest) -> ImportRecord:
    job = service.enqueue_source(
        context.session,
        context.settings,
        {},
        url=body.url,
        transcript_url=body.transcript_url,
        item_type=body.type,
    )
    return ImportRecord.model_validate(job)


@router.post(
    "/admin/imports/upload",
    file_fields=UPLOAD_FIELDS,
    max_body_bytes=MAX_MEDIA_BYTES + MAX_DOCUMENT_BYTES,
    write_lock=False,
)
def import_upload(context: EditorContext, form: UploadImportForm) -> ImportRecord:
    """`file` is the source. `transcript` and `chapters` are optional and go with a recording."""
    # React Native percent-encodes the file names of a multipart body.
    uploads = {
        field: (unquote(file.filename or ""), file.stream)
        for field in UPLOAD_FIELDS
        if (file := request.files.get(field))
    }
    if "file" not in uploads:
        raise InvalidRequestError("file_missing", "Choose a file to import.")
    job = service.enqueue_source(context.session, context.settings, uploads, item_type=form.type)
    return ImportRecord.model_validate(job)


@router.get("/admin/imports/<job_id>")
def get_import(context: EditorContext, job_id: str) -> ImportRecord:
    return ImportRecord.model_validate(service.get_job(context.session, job_id))


@router.post("/admin/imports/<job_id>/retry")
def retry_import(context: EditorContext, job_id: str) -> ImportRecord:
    job = service.get_job(context.session, job_id)
    service.retry_job(context.session, job)
    return ImportRecord.model_validate(job)


@router.delete("/admin/imports/<job_id>")
def dismiss_import(context: EditorContext, job_id: str) -> None:
    service.dismiss_job(context.session, context.settings, service.get_job(context.session, job_id))


@router.get("/admin/imports/<job_id>/episodes")
def list_import_episodes(
    context: EditorContext, job_id: str, query: FeedEpisodeQuery
) -> FeedEpisodeList:
    return selection.list_episodes(context.session, service.get_job(context.session, job_id), query)


@router.post("/admin/imports/<job_id>/episodes")
def select_import_episodes(
    context: EditorContext, job_id: str, body: EpisodeSelection
) -> EpisodeSelectionResult:
    job = service.get_job(context.session, job_id)
    indexes = set(body.indexes)
    jobs = selection.select_episodes(context.session, job, indexes, follow=body.follow)
    return EpisodeSelectionResult(queued_count=len(jobs), duplicate_count=len(indexes) - len(jobs))


@router.get("/admin/feeds")
def list_followed_feeds(context: EditorContext) -> FollowedFeedList:
    feeds = following.list_feeds(context.session)
    return FollowedFeedList(items=[FollowedFeedRecord.model_validate(feed) for feed in feeds])


@router.post("/admin/feeds/<feed_id>/refresh")
def refresh_followed_feed(context: EditorContext, feed_id: str) -> FollowedFeedRecord:
    """Have the job process check the feed now."""
    feed = following.get_feed(context.session, feed_id)
    feed.next_check_at = context.now
    return FollowedFeedRecord.model_validate(feed)


@router.delete("/admin/feeds/<feed_id>")
def unfollow_feed(context: EditorContext, feed_id: str) -> None:
    context.session.delete(following.get_feed(context.session, feed_id))
