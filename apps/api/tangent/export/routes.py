from tangent.export import service
from tangent.export.schemas import UserDataExport
from tangent.http.context import UserContext
from tangent.http.router import Router

router = Router("export")


@router.get("/me/export")
def export_user_data(context: UserContext) -> UserDataExport:
    """Return everything stored about the user, except secrets and locked text."""
    return service.export_user_data(context)
