"""Account deletion: the request closes the account, and a job purges its rows."""

from datetime import datetime

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from tangent.auth.models import AuthSession
from tangent.billing.models import StoreSubscription
from tangent.runtime import Runtime
from tangent.users.models import User


def close_account(session: Session, user: User, now: datetime) -> None:
    """End every session, and release the address and the store subscriptions for a new account."""
    session.execute(delete(AuthSession).where(AuthSession.user_id == user.id))
    session.execute(delete(StoreSubscription).where(StoreSubscription.user_id == user.id))
    user.auth_id = f"deleted:{user.id}"
    user.display_name = ""
    user.deleted_at = now


def purge_deleted_users(runtime: Runtime) -> None:
    """Delete closed accounts. `ON DELETE CASCADE` deletes the rows that they own."""
    with runtime.open_session() as session:
        user_ids = session.scalars(select(User.id).where(User.deleted_at.is_not(None))).all()
    # One transaction per account lets other writers take the lock in between.
    for user_id in user_ids:
        with runtime.open_transaction() as session:
            session.execute(delete(User).where(User.id == user_id))
