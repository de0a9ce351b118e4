from tangent.http.context import UserContext
from tangent.http.router import Router
from tangent.users import service
from tangent.users.deletion import close_account
from tangent.users.schemas import Profile, ProfileUpdate

router = Router("users")


@router.get("/me")
def get_profile(context: UserContext) -> Profile:
    """Return the signed-in user."""
    return service.build_profile(context, context.user)


@router.patch("/me")
def update_profile(context: UserContext, body: ProfileUpdate) -> Profile:
    """Change the fields that the request contains."""
    service.update_profile(context.user, body)
    return service.build_profile(context, context.user)


@router.delete("/me")
def delete_account(context: UserContext) -> None:
    """End every session and schedule the purge. A store subscription is not cancelled."""
    close_account(context.session, context.user, context.now)
