from flask import request

from tangent.auth import codes, sessions
from tangent.auth.schemas import CodeRequest, CodeVerification, SignInResponse
from tangent.http.context import PublicContext, UserContext
from tangent.http.router import Router
from tangent.users.service import build_profile, get_or_create_user

router = Router("auth")


@router.post("/auth/code/request")
def request_code(context: PublicContext, body: CodeRequest) -> None:
    """Email a sign-in code. The response is the same for known and unknown addresses."""
    codes.send_code(context, body.email, request.remote_addr or "")


@router.post("/auth/code/verify")
def verify_code(context: PublicContext, body: CodeVerification) -> SignInResponse:
    """Exchange a code for a token, creating the account at the first sign-in."""
    codes.consume_code(context, body.email, body.code)
    user = get_or_create_user(context.session, body.email, context.now)
    token = sessions.create_token(context.session, context.settings, user, context.now)
    return SignInResponse(token=token, user=build_profile(context, user))


@router.post("/auth/logout")
def log_out(context: UserContext) -> None:
    """Revoke the request's token."""
    sessions.revoke_session(context.session, context.auth_session_id)
