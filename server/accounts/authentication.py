from typing import Any, cast

from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request

from accounts.models import User


class BearerTokenAuthentication(TokenAuthentication):
    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[Any, Any]:
        # PostgreSQL raises an error for a key that contains NUL.
        if not key.isalnum():
            raise AuthenticationFailed("Invalid token.")
        return super().authenticate_credentials(key)


def lock_user(request: Request) -> User:
    """Locks the user's row until the transaction ends, which orders writes and account deletion.

    Raises AuthenticationFailed if the account was deleted after the request was authenticated.
    """
    user = User.objects.select_for_update().filter(id=cast(User, request.user).id).first()
    if user is None:
        raise AuthenticationFailed("The account was deleted.")
    return user
