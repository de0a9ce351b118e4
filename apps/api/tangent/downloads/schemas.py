from datetime import datetime
from enum import StrEnum
from typing import Annotated

from pydantic import Field

from tangent.catalog.schemas import Item, SegmentList
from tangent.downloads.models import DownloadState
from tangent.http.schemas import Identifier, Schema

MAX_DOWNLOADS_PER_DEVICE = 1000
MAX_DOWNLOAD_BYTES = 10**12

LocalPath = Annotated[
    str,
    Field(
        max_length=200,
        pattern=r"^[\w-]+(/[\w-]+)*$",
        description="A directory relative to the app's documents directory.",
    ),
]


class ExpiryReason(StrEnum):
    PREMIUM_ENDED = "premium_ended"
    WITHDRAWN = "withdrawn"
    NOT_VALIDATED = "not_validated"


class DownloadRequest(Schema):
    item_id: Identifier
    local_path: LocalPath


class DownloadReport(DownloadRequest):
    bytes: int = Field(ge=0, le=MAX_DOWNLOAD_BYTES)
    state: DownloadState


class DownloadInventory(Schema):
    items: list[DownloadReport] = Field(max_length=MAX_DOWNLOADS_PER_DEVICE)


class DownloadRecord(DownloadReport):
    validated_at: datetime


class DownloadList(Schema):
    items: list[DownloadRecord]


class DownloadValidation(Schema):
    validated_at: datetime = Field(description="Applies to each download that has not expired.")
    expiry_reasons: dict[str, ExpiryReason] = Field(description="By item id.")


class DownloadFile(Schema):
    media_id: str = Field(description="The id for `GET /media/{id}`.")
    size_bytes: int | None = Field(description="Null when the publisher hosts the file.")


class DownloadManifest(Schema):
    item: Item
    segments: SegmentList
    files: list[DownloadFile]
    validated_at: datetime
