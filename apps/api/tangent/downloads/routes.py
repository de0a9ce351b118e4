from tangent.downloads import service
from tangent.downloads.schemas import (
    DownloadInventory,
    DownloadList,
    DownloadManifest,
    DownloadRequest,
    DownloadValidation,
)
from tangent.http.context import UserContext
from tangent.http.router import Router

router = Router("downloads")


@router.get("/downloads")
def list_downloads(context: UserContext) -> DownloadList:
    """List this device's downloads."""
    return service.list_downloads(context)


@router.post("/downloads")
def start_download(context: UserContext, body: DownloadRequest) -> DownloadManifest:
    """Authorize the download of an episode or a book's narration, and return its text and files."""
    return service.start_download(context, body)


@router.put("/downloads")
def validate_downloads(context: UserContext, body: DownloadInventory) -> DownloadValidation:
    """Report all of this device's downloads. Each is renewed for 7 days or expires."""
    return service.validate_downloads(context, body.items)
