from sqlalchemy import delete

from tangent.auth.codes import LONGEST_WINDOW
from tangent.auth.models import AuthSession, SignInCode
from tangent.clock import get_current_time
from tangent.runtime import Runtime


def delete_expired_credentials(runtime: Runtime) -> None:
    now = get_current_time()
    with runtime.open_transaction() as session:
        session.execute(delete(SignInCode).where(SignInCode.created_at < now - LONGEST_WINDOW))
        session.execute(delete(AuthSession).where(AuthSession.expires_at < now))
