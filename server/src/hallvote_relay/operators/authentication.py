"""Operator login and access tokens."""

import asyncio
from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt
from argon2.exceptions import VerifyMismatchError
from sqlalchemy import select

from hallvote_relay.database import Database
from hallvote_relay.errors import ErrorCode, RelayError
from hallvote_relay.models import Operator
from hallvote_relay.operators.accounts import password_hasher
from hallvote_relay.rate_limit import RateLimiter
from hallvote_relay.settings import Settings

JWT_ALGORITHM = "HS256"
ACCESS_TOKEN_LIFETIME_SECONDS = 3_600

LOGIN_BURST_PER_EMAIL = 5
LOGINS_PER_SECOND_PER_EMAIL = 1 / 60
LOGIN_BURST_PER_PROCESS = 30
LOGINS_PER_SECOND_PER_PROCESS = 2


class Authenticator:
    def __init__(self, database: Database, settings: Settings) -> None:
        self._database = database
        self._jwt_secret = settings.operator_jwt_secret
        self._email_limiter = RateLimiter(LOGINS_PER_SECOND_PER_EMAIL, LOGIN_BURST_PER_EMAIL)
        self._process_limiter = RateLimiter(LOGINS_PER_SECOND_PER_PROCESS, LOGIN_BURST_PER_PROCESS)
        # Each Argon2 computation allocates 64 MiB, so they run one at a time.
        self._hashing_lock = asyncio.Lock()

    async def issue_access_token(self, email: str, password: str) -> str:
        jwt_secret = self._get_jwt_secret()
        email = email.lower()
        if not (self._process_limiter.try_acquire(None) and self._email_limiter.try_acquire(email)):
            raise RelayError(ErrorCode.RATE_LIMITED, "email: too many login attempts")
        async with self._database.connect() as connection:
            result = await connection.execute(
                select(Operator.id, Operator.password_hash).where(Operator.email == email)
            )
        operator_id, password_hash = result.one_or_none() or (None, None)
        async with self._hashing_lock:
            is_valid = await asyncio.to_thread(_verify_password, password_hash, password)
        if not is_valid:
            raise RelayError(ErrorCode.UNAUTHORIZED, "email or password is incorrect")
        expires_at = datetime.now(UTC) + timedelta(seconds=ACCESS_TOKEN_LIFETIME_SECONDS)
        return jwt.encode({"sub": str(operator_id), "exp": expires_at}, jwt_secret, JWT_ALGORITHM)

    async def verify_access_token(self, access_token: str) -> UUID:
        """Return the id of the token's operator, who must still exist."""
        try:
            claims = jwt.decode(
                access_token,
                self._get_jwt_secret(),
                algorithms=[JWT_ALGORITHM],
                options={"require": ["sub", "exp"]},
            )
        except jwt.InvalidTokenError:
            raise RelayError(ErrorCode.UNAUTHORIZED, "token: invalid or expired") from None
        async with self._database.connect() as connection:
            operator_id = await connection.scalar(
                select(Operator.id).where(Operator.id == UUID(claims["sub"]))
            )
        if operator_id is None:
            raise RelayError(ErrorCode.UNAUTHORIZED, "token: its operator was deleted")
        return operator_id

    def _get_jwt_secret(self) -> str:
        if self._jwt_secret is None:
            raise RelayError(
                ErrorCode.NOT_FOUND, "the operator API is disabled: OPERATOR_JWT_SECRET is not set"
            )
        return self._jwt_secret.get_secret_value()


def _verify_password(password_hash: str | None, password: str) -> bool:
    if password_hash is None:
        # Takes as long as a verification, so that timing does not reveal which accounts exist.
        password_hasher.hash(password)
        return False
    try:
        return password_hasher.verify(password_hash, password)
    except VerifyMismatchError:
        return False
